import { View } from 'react-native'
import { getFirstName } from '../../domain/personRules.js'
import { useStyles } from '../../theme/index.js'
import { Text, Touchable } from '../ui/index.js'
import { PersonAvatar } from './PersonAvatar.js'

export const BUBBLE_SIZE = 56

/** A round picture over a short label, for a horizontal strip. Also takes the props of Touchable. */
export function Bubble ({ label, isSelected = false, children, ...props }) {
  const styles = useStyles(createStyles)
  return (
    <Touchable style={styles.bubble} {...props}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
      <Text variant='caption' color={isSelected ? 'primary' : 'textPrimary'} numberOfLines={1} maxFontSizeMultiplier={1.4}>{label}</Text>
    </Touchable>
  )
}

export function PersonBubble ({ person, ...props }) {
  return (
    <Bubble aria-label={person.name} label={getFirstName(person.name)} {...props}>
      <PersonAvatar person={person} size={BUBBLE_SIZE} />
    </Bubble>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  bubble: { width: 66, alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2.5, borderRadius: radii.round, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.primary }
})
