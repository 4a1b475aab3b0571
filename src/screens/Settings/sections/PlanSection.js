import { useRouter } from 'expo-router'
import { StorageMeter } from '../../../components/plans/StorageMeter.js'
import { ListRow } from '../../../components/ui/index.js'
import { TIERS } from '../../../domain/tiers.js'
import { useAccountState } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { SettingsSection } from '../components/SettingsSection.js'

export function PlanSection () {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const { user } = useAccountState()
  const { name, storageLimitBytes } = TIERS[user.tier]
  const isFull = user.storageUsedBytes >= storageLimitBytes
  return (
    <SettingsSection title='Plan'>
      <ListRow
        icon='leaf-outline'
        title={`${name} plan`}
        subtitle={isFull ? 'Your storage is full. See plans' : 'See plans and prices'}
        hasChevron
        onPress={() => router.push('/plans')}
      />
      <StorageMeter user={user} style={styles.meter} />
    </SettingsSection>
  )
}

const createStyles = ({ spacing }) => ({
  meter: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg }
})
