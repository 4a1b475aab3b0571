import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Touchable } from './Touchable.js'

/**
 * A rounded surface, which is a button if it has `onPress`.
 * @param {{ tone?: 'surface' | 'muted' | 'primary' | 'secondary' | 'warning', isPadded?: boolean, onPress?: () => void }} props
 */
export function Card ({ tone = 'surface', isPadded = true, style, ...props }) {
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View
  return <Container style={[styles.card, styles[tone], isPadded && styles.padded, style]} {...props} />
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border, boxShadow: shadows.card },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.primaryContainer },
  secondary: { backgroundColor: colors.secondaryContainer },
  warning: { backgroundColor: colors.warningContainer }
})
