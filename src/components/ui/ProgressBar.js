import { View } from 'react-native'
import { useStyles, useTheme } from '../../theme/index.js'
import { Text } from './Text.js'

/**
 * @param {object} props
 * @param {number} props.progress From 0 to 1.
 * @param {string} props.label Shown above the bar.
 * @param {string} [props.detail] Shown opposite the label, such as "142 of 600".
 * @param {string} [props.color] The name of a theme colour.
 */
export function ProgressBar ({ progress, label, detail, color = 'primary', style }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      aria-valuetext={detail}
      style={[styles.container, style]}
    >
      <View style={styles.labels}>
        <Text variant='secondary'>{label}</Text>
        {Boolean(detail) && <Text variant='secondary'>{detail}</Text>}
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
      </View>
    </View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.round }
})
