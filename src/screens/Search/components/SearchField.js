import { useEffect, useRef } from 'react'
import { TextInput, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button, Icon, IconButton } from '../../../components/ui/index.js'
import { MAX_QUERY_LENGTH } from '../../../domain/limits.js'
import { useStyles, useTheme } from '../../../theme/index.js'

/** The field at the foot of the screen. It springs open from the size and side of the floating search button. */
export function SearchField ({ value, onChangeText, onSubmit, onCancel }) {
  const { colors, isDark, motion, spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const inputRef = useRef(null)
  const openFraction = useSharedValue(0)
  const widthStyle = useAnimatedStyle(() => ({ width: `${openFraction.get() * 100}%` }))

  useEffect(() => {
    openFraction.set(withSpring(1, motion.spring))
  }, [motion, openFraction])

  function clearText () {
    onChangeText('')
    inputRef.current.focus()
  }

  return (
    <View style={[styles.dock, { paddingBottom: insets.bottom + spacing.md }]}>
      <View style={styles.track}>
        <Animated.View style={[styles.field, widthStyle]}>
          <Icon name='search' color='primary' />
          <TextInput
            ref={inputRef}
            role='searchbox'
            aria-label='Search people and memories'
            placeholder='A name, a word, a year'
            autoFocus
            autoCapitalize='none'
            autoComplete='off'
            autoCorrect={false}
            enterKeyHint='search'
            maxLength={MAX_QUERY_LENGTH}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.primary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            value={value}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
            style={styles.input}
          />
          {value !== '' && <IconButton variant='plain' icon='close-circle' label='Clear search' onPress={clearText} />}
        </Animated.View>
      </View>
      <Button variant='text' isCompact label='Cancel' onPress={onCancel} />
    </View>
  )
}

const createStyles = ({ colors, radii, shadows, sizes, spacing, typography }) => ({
  dock: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter, paddingTop: spacing.xs },
  track: { flex: 1, alignItems: 'flex-end' },
  field: {
    minWidth: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating
  },
  input: { ...typography.input, flex: 1, minWidth: 0, minHeight: sizes.control - 2, paddingHorizontal: spacing.sm, color: colors.textPrimary }
})
