import { View } from 'react-native'
import { useStyles, useTheme } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'
import { Touchable } from './Touchable.js'

/**
 * A tinted notice. `onPress` makes the message a button; `action` adds a second one at its end.
 * @param {object} props
 * @param {string} props.message
 * @param {string} props.icon
 * @param {'primary' | 'secondary' | 'warning' | 'error'} [props.tone]
 * @param {{ label: string, onPress: () => void }} [props.action]
 */
export function Banner ({ message, icon, tone = 'warning', onPress, action, style }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const Body = onPress ? Touchable : View
  return (
    <View aria-live='polite' style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }, style]}>
      <Body onPress={onPress} style={styles.body}>
        <Icon name={icon} size={18} color={tone} />
        <Text variant='label' color={tone} style={styles.message}>{message}</Text>
        {onPress && !action && <Icon name='chevron-forward' size={16} color={tone} />}
      </Body>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant='labelStrong' color={tone} style={styles.actionLabel}>{action.label}</Text>
        </Touchable>
      )}
    </View>
  )
}

const createStyles = ({ radii, sizes, spacing }) => ({
  banner: { flexDirection: 'row', borderRadius: radii.field },
  body: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  message: { flex: 1 },
  action: { minWidth: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' }
})
