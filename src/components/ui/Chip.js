import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'
import { Touchable } from './Touchable.js'

/**
 * A 34 pt pill inside a 44 pt target, so wrapped rows need a `columnGap` only. Without `onPress` it is a plain tag.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {import('react').ReactNode} [props.leading] Such as a 24 pt Avatar.
 * @param {string} [props.trailingIcon]
 * @param {boolean} [props.isSelected]
 */
export function Chip ({ label, icon, leading, trailingIcon, isSelected, style, ...props }) {
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View
  const iconColor = isSelected ? 'background' : 'textSecondary'
  return (
    <Container aria-selected={isSelected} style={[styles.target, style]} {...props}>
      <View style={[styles.pill, leading && styles.withLeading, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={iconColor} />}
        <Text variant='label' color={isSelected ? 'background' : 'textPrimary'} numberOfLines={1} style={styles.label}>{label}</Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={iconColor} />}
      </View>
    </Container>
  )
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted
  },
  withLeading: { paddingLeft: 5 },
  selected: { backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 }
})
