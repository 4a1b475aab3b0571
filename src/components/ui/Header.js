import { useNavigation } from 'expo-router'
import { View } from 'react-native'
import { useGoBack } from '../../hooks/useGoBack.js'
import { useLibrary } from '../../hooks/useLibrary.js'
import { useStyles } from '../../theme/index.js'
import { SyncBanner } from '../sync/SyncBanner.js'
import { IconButton } from './IconButton.js'
import { Text } from './Text.js'

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  menu: { icon: 'menu', label: 'Open menu' }
}

/**
 * The 60 pt bar at the top of a screen, with the app-wide sync banner under it.
 * @param {object} props
 * @param {string} [props.title]
 * @param {import('react').ReactNode} [props.children] Replaces the title.
 * @param {'back' | 'close' | 'menu' | null} [props.leading] `close` for an editor, `menu` for a tab or a drawer screen.
 * @param {() => void} [props.onLeadingPress] Replaces going back.
 * @param {import('react').ReactNode} [props.trailing] One or two IconButtons.
 * @param {boolean} [props.hasSyncBanner] false on a screen that shows the sync state itself.
 */
export function Header ({ title, children, leading = 'back', onLeadingPress, trailing, hasSyncBanner = true }) {
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const library = useLibrary()
  const goBack = useGoBack()
  const handleLeadingPress = onLeadingPress ?? (leading === 'menu' ? () => navigation.openDrawer() : goBack)
  return (
    <>
      <View style={styles.header}>
        <View style={styles.side}>
          {leading && <IconButton {...LEADING_BUTTONS[leading]} onPress={handleLeadingPress} />}
        </View>
        <View style={styles.center}>
          {children ?? (Boolean(title) && <Text role='heading' variant='heading' numberOfLines={1} maxFontSizeMultiplier={1.5}>{title}</Text>)}
        </View>
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </View>
      {library && hasSyncBanner && <SyncBanner />}
    </>
  )
}

const createStyles = ({ sizes, spacing }) => ({
  header: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  center: { flex: 1, alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' }
})
