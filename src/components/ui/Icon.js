import { Ionicons } from '@react-native-vector-icons/ionicons'
import { useTheme } from '../../theme/index.js'

/** A decorative Ionicons glyph, hidden from screen readers. `color` is the name of a theme colour. */
export function Icon ({ name, size = 22, color = 'textPrimary', style }) {
  const { colors } = useTheme()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />
}
