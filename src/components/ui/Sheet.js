import { BottomSheetHandle, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useCallback, useEffect, useRef } from 'react'
import { Keyboard, Pressable, StyleSheet, View } from 'react-native'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBackButton } from '../../hooks/useBackButton.js'
import { IsInSheetContext } from '../../state/contexts.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { Text } from './Text.js'

const TALL_SNAP_POINTS = ['88%']

/**
 * A bottom sheet that fits its content and scrolls when that is taller than the screen.
 * Its children render at the root of the app, outside the navigation context of the screen.
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {() => void} props.onClose Called by the backdrop, Android's back button and a swipe down.
 * @param {string} [props.title]
 * @param {boolean} [props.canSwipeToClose] Pass false while `onClose` might refuse, as with unsaved text.
 * @param {boolean} [props.isTall] A fixed height without a scroll view or gutters, for a BottomSheetFlatList.
 */
export function Sheet ({ isOpen, onClose, title, canSwipeToClose = true, isTall = false, contentStyle, children }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const sheetRef = useRef(null)
  const isPresentedRef = useRef(false)
  const onCloseRef = useRef(onClose)
  useBackButton(isOpen, onClose)

  useEffect(() => {
    onCloseRef.current = onClose
  })

  // The library uses this as a component, so a new function would remount the backdrop on every render.
  const renderBackdrop = useCallback((props) => <Backdrop {...props} onPress={() => onCloseRef.current()} />, [])

  useEffect(() => {
    // A `dismiss()` on a sheet that is not presented makes the library ignore the next `present()`.
    if (isOpen === isPresentedRef.current) return
    isPresentedRef.current = isOpen
    Keyboard.dismiss()
    if (isOpen) sheetRef.current.present()
    else sheetRef.current.dismiss()
  }, [isOpen])

  function handleDismiss () {
    if (!isPresentedRef.current) return
    isPresentedRef.current = false
    onClose()
  }

  const heading = Boolean(title) && <Text role='heading' variant='title' numberOfLines={2} style={isTall && styles.tallTitle}>{title}</Text>

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior='push'
      topInset={insets.top + spacing.sm}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={canSwipeToClose}
      keyboardBlurBehavior='restore'
      onDismiss={handleDismiss}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      handleComponent={Handle}
      handleIndicatorStyle={styles.handle}
    >
      <IsInSheetContext value>
        {isTall
          ? <View role='dialog' aria-modal aria-label={title} onAccessibilityEscape={onClose} style={[styles.tallContent, contentStyle]}>{heading}{children}</View>
          : (
            <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
              <View
                role='dialog'
                aria-modal
                aria-label={title}
                onAccessibilityEscape={onClose}
                style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }, contentStyle]}
              >
                {heading}
                {children}
              </View>
            </BottomSheetScrollView>
            )}
      </IsInSheetContext>
    </BottomSheetModal>
  )
}

// The library's background and handle are announced as sliders, though a screen reader cannot adjust them.
function Background ({ style }) {
  return <View style={style} />
}

function Handle (props) {
  return <BottomSheetHandle {...props} accessible={false} accessibilityRole={null} accessibilityLabel={null} accessibilityHint={null} />
}

function Backdrop ({ animatedIndex, onPress }) {
  const styles = useStyles(createStyles)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp') }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      <Pressable role='button' aria-label='Dismiss' onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.surface, pointerEvents: 'none' },
  handle: { width: 40, height: 5, backgroundColor: colors.connector },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter + spacing.xs, paddingTop: spacing.xs },
  tallContent: { flex: 1, gap: spacing.md, paddingTop: spacing.xs },
  tallTitle: { paddingHorizontal: spacing.gutter }
})
