import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StorageMeter } from '../../components/plans/StorageMeter.js'
import { Banner, Button, Card, Header, Screen, Text } from '../../components/ui/index.js'
import { formatByteCount } from '../../domain/mediaText.js'
import { TIERS } from '../../domain/tiers.js'
import { useAccountState } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { PlanAction } from './components/PlanAction.js'
import { PlanComparison } from './components/PlanComparison.js'
import { PlanOption } from './components/PlanOption.js'
import { usePlans } from './usePlans.js'

/** Returns the lowest paid tier that has room, from the user's own upwards. */
function getSuggestedTier ({ tier, storageUsedBytes }) {
  return tier === 'archive' || storageUsedBytes >= TIERS.memories.storageLimitBytes ? 'archive' : 'memories'
}

export default function Plans () {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { user } = useAccountState()
  const [selectedTier, setSelectedTier] = useState(() => getSuggestedTier(user))
  const { notice, restore, ...actionProps } = usePlans(user.tier)
  const { isOnline, plansQuery, purchase } = actionProps
  const getPrice = (tier) => plansQuery.data?.find((plan) => plan.tier === tier).price
  const excessByteCount = user.storageUsedBytes - TIERS[user.tier].storageLimitBytes

  return (
    <Screen header={<Header title='Plans' hasSyncBanner={false} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Text role='heading' variant='title' align='center'>Room for every memory</Text>
          <Text variant='secondary' align='center'>Always private, with unlimited people and stories.</Text>
        </View>
        <Card><StorageMeter user={user} label={`${TIERS[user.tier].name} plan`} /></Card>
        {excessByteCount > 0 && (
          <Banner
            icon='lock-closed'
            message={`You’re ${formatByteCount(excessByteCount)} over your plan. Everything is kept, and you can still view or delete it. To add photos, videos or recordings, make room or upgrade.`}
          />
        )}
        <View role='radiogroup' aria-label='Plans' style={styles.options}>
          {Object.keys(TIERS).map((tier) => (
            <PlanOption
              key={tier}
              tier={tier}
              price={getPrice(tier)}
              isLoading={plansQuery.isLoading}
              isCurrent={tier === user.tier}
              isSelected={tier === selectedTier}
              onSelect={setSelectedTier}
            />
          ))}
        </View>
        <PlanComparison selectedTier={selectedTier} />
        <Button label='Restore purchases' variant='text' isCompact isLoading={restore.isPending} isDisabled={!isOnline || purchase.isPending} onPress={restore.run} />
        <Text variant='caption' align='center'>
          Your store account is charged each month unless you cancel at least a day before the month ends. If you move to a smaller plan, nothing is deleted.
        </Text>
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {notice && <Banner message={notice.message} tone={notice.tone} icon={notice.icon} />}
        <PlanAction {...actionProps} selectedTier={selectedTier} currentTier={user.tier} price={getPrice(selectedTier)} />
      </View>
    </Screen>
  )
}

const createStyles = ({ colors, spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  introduction: { gap: spacing.xs, paddingVertical: spacing.xs },
  options: { gap: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.border }
})
