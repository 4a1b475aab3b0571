import { useRouter } from 'expo-router'
import { useSetAtom } from 'jotai'
import { View } from 'react-native'
import { useAdapters } from '../../hooks/index.js'
import { isQuickCaptureOpenAtom } from '../../state/atoms.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { Icon, Text, Touchable } from '../ui/index.js'
import { TABS } from './tabs.js'

const BAR_HEIGHT = 58
const CAPTURE_RING_SIZE = 68
const CAPTURE_RISE = 18
const SEARCH_BUTTON_SIZE = 56
const LEFT_TAB_COUNT = Math.ceil(TABS.length / 2)

/** The tabs on both sides of the raised capture button, and the search button that floats above them. */
export function BottomBar ({ state, navigation, insets }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const router = useRouter()
  const { haptics } = useAdapters()
  const setIsQuickCaptureOpen = useSetAtom(isQuickCaptureOpenAtom)
  const barHeight = BAR_HEIGHT + Math.max(insets.bottom, spacing.xs)

  function openTab (routeName) {
    const route = state.routes.find(({ name }) => name === routeName)
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    navigation.navigate(routeName)
  }

  function openQuickCapture () {
    haptics.signalSelection()
    setIsQuickCaptureOpen(true)
  }

  const renderTab = ({ routeName, label, icon }) => (
    <Tab key={routeName} label={label} icon={icon} isSelected={state.routes[state.index].name === routeName} onPress={() => openTab(routeName)} />
  )

  // The buttons are siblings of the bar, because Android can miss a touch outside a parent's bounds.
  return (
    <>
      <View role='tablist' style={[styles.bar, { height: barHeight }]}>
        <View style={styles.half}>{TABS.slice(0, LEFT_TAB_COUNT).map(renderTab)}</View>
        <View style={styles.half}>{TABS.slice(LEFT_TAB_COUNT).map(renderTab)}</View>
      </View>
      <View style={[styles.captureRing, { bottom: barHeight + CAPTURE_RISE - CAPTURE_RING_SIZE }]}>
        <Touchable aria-label='Keep a memory' onPress={openQuickCapture} style={styles.captureButton}>
          <Icon name='add' size={32} color='onPrimary' />
        </Touchable>
      </View>
      <Touchable aria-label='Search' onPress={() => router.navigate('/search')} style={[styles.searchButton, { bottom: barHeight + spacing.lg }]}>
        <Icon name='search' size={24} color='primary' />
      </Touchable>
    </>
  )
}

function Tab ({ label, icon, isSelected, onPress }) {
  const styles = useStyles(createStyles)
  const color = isSelected ? 'primary' : 'textSecondary'
  return (
    <Touchable role='tab' aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text variant='caption' color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>{label}</Text>
    </Touchable>
  )
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  bar: { flexDirection: 'row', gap: CAPTURE_RING_SIZE + spacing.sm, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  half: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, height: BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
  captureRing: {
    position: 'absolute',
    alignSelf: 'center',
    width: CAPTURE_RING_SIZE,
    height: CAPTURE_RING_SIZE,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.accent
  },
  captureButton: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, backgroundColor: colors.primary },
  searchButton: {
    position: 'absolute',
    right: spacing.gutter,
    width: SEARCH_BUTTON_SIZE,
    height: SEARCH_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating
  }
})
