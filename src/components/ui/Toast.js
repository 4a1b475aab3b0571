import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import ToastMessage from 'react-native-toast-message'
import { useStyles, useTheme } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'
import { Touchable } from './Touchable.js'

const SHORT_DURATION_MS = 2500
const LONG_DURATION_MS = 6000
const ICONS_BY_TONE = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' }
const TOAST_CONFIG = { message: ({ props, isVisible }) => isVisible && <Toast {...props} /> }

/**
 * Shows a short message under the header, and reads it to screen readers.
 * @param {string} message
 * @param {{ tone?: 'success' | 'error' | 'info', action?: { label: string, onPress: () => void } }} [options]
 */
export function showToast (message, { tone = 'success', action } = {}) {
  AccessibilityInfo.announceForAccessibility(message)
  ToastMessage.show({
    type: 'message',
    visibilityTime: tone === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, tone, action }
  })
}

/** Mounted once, at the root. */
export function ToastHost () {
  const { sizes } = useTheme()
  const insets = useSafeAreaInsets()
  return <ToastMessage config={TOAST_CONFIG} topOffset={insets.top + sizes.header} />
}

function Toast ({ message, tone, action }) {
  const styles = useStyles(createStyles)

  function handleActionPress () {
    ToastMessage.hide()
    action.onPress()
  }

  return (
    <View role='status' style={styles.toast}>
      <Icon name={ICONS_BY_TONE[tone]} size={20} color='background' />
      <Text variant='label' color='background' style={styles.message}>{message}</Text>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <Text variant='labelStrong' color='background' style={styles.actionLabel}>{action.label}</Text>
        </Touchable>
      )}
    </View>
  )
}

const createStyles = ({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' }
})
