import { View } from 'react-native'
import { Icon, Skeleton, Text, Touchable } from '../../../components/ui/index.js'
import { TIERS } from '../../../domain/tiers.js'
import { useStyles } from '../../../theme/index.js'

const TAGLINES = { free: 'To begin your album', memories: 'For years of photos', archive: 'For every original' }

function Price ({ tier, price, isLoading }) {
  if (tier === 'free') return <Text variant='secondary'>No charge</Text>
  if (isLoading) return <Skeleton width={56} height={20} />
  if (!price) return null
  return (
    <View>
      <Text variant='bodyStrong' align='right'>{price}</Text>
      <Text variant='caption' align='right'>a month</Text>
    </View>
  )
}

export function PlanOption ({ tier, price, isLoading, isCurrent, isSelected, onSelect }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable role='radio' aria-checked={isSelected} onPress={() => onSelect(tier)} style={[styles.option, isSelected && styles.selected]}>
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={isSelected ? 'primary' : 'textSecondary'} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant='name'>{TIERS[tier].name}</Text>
          {isCurrent && <View style={styles.badge}><Text variant='caption' color='secondary'>Your plan</Text></View>}
        </View>
        <Text variant='secondary'>{TAGLINES[tier]}</Text>
      </View>
      <Price tier={tier} price={price} isLoading={isLoading} />
    </Touchable>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs / 2, borderRadius: radii.round, backgroundColor: colors.secondaryContainer }
})
