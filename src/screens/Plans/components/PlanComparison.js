import { View } from 'react-native'
import { Card, Text } from '../../../components/ui/index.js'
import { formatByteCount } from '../../../domain/mediaText.js'
import { TIERS } from '../../../domain/tiers.js'
import { useStyles } from '../../../theme/index.js'

const QUALITY_LABELS = { standard: 'Standard', high: 'High', original: 'Original' }
/** Four columns must fit a 360 pt screen. */
const MAX_FONT_SCALE = 1.15

const ROWS = [
  { label: 'Storage', getValue: (plan) => formatByteCount(plan.storageLimitBytes) },
  { label: 'Photo quality', getValue: (plan) => QUALITY_LABELS[plan.imageQuality] },
  { label: 'Share with', getValue: (plan) => `Up to ${plan.maxMemberCount}` }
]

function ComparisonRow ({ label, getValue, selectedTier, isHeader = false }) {
  const styles = useStyles(createStyles)
  const description = `${label}. ${Object.values(TIERS).map((plan) => `${plan.name}: ${getValue(plan)}`).join(', ')}`
  return (
    <View accessible={!isHeader} aria-hidden={isHeader} aria-label={description} style={[styles.row, !isHeader && styles.divided]}>
      <View style={styles.labelCell}><Text variant='caption' maxFontSizeMultiplier={MAX_FONT_SCALE}>{label}</Text></View>
      {Object.entries(TIERS).map(([tier, plan]) => (
        <View key={tier} style={[styles.cell, tier === selectedTier && styles.selected]}>
          <Text
            variant={isHeader ? 'nameSmall' : 'label'}
            color={tier === selectedTier ? 'primary' : 'textPrimary'}
            align='center'
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {getValue(plan)}
          </Text>
        </View>
      ))}
    </View>
  )
}

export function PlanComparison ({ selectedTier }) {
  return (
    <Card isPadded={false}>
      <ComparisonRow isHeader label='' getValue={(plan) => plan.name} selectedTier={selectedTier} />
      {ROWS.map((row) => <ComparisonRow key={row.label} {...row} selectedTier={selectedTier} />)}
    </Card>
  )
}

const createStyles = ({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', minHeight: sizes.touchTarget },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  labelCell: { width: '25%', justifyContent: 'center', paddingLeft: spacing.md },
  cell: { flex: 1, justifyContent: 'center' },
  selected: { backgroundColor: colors.primaryContainer }
})
