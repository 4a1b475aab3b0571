import { View } from 'react-native'
import { useAdapters } from '../../hooks/useAdapters.js'
import { useStyles } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'
import { Touchable } from './Touchable.js'

/**
 * Two to four exclusive options.
 * @param {object} props
 * @param {string} props.label Names the group for screen readers.
 * @param {{ value: unknown, label: string, icon?: string }[]} props.options
 * @param {'radio' | 'tab'} [props.role] `tab` if the options switch the content below.
 */
export function SegmentedControl ({ label, options, value, onChange, role = 'radio', style }) {
  const styles = useStyles(createStyles)
  const { haptics } = useAdapters()

  function selectOption (option) {
    haptics.signalSelection()
    onChange(option.value)
  }

  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value
        const color = isSelected ? 'textPrimary' : 'textSecondary'
        const state = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected }
        return (
          <Touchable key={option.label} role={role} {...state} onPress={() => selectOption(option)} style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text variant={isSelected ? 'labelStrong' : 'label'} color={color} align='center' maxFontSizeMultiplier={1.5}>{option.label}</Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, radii, shadows, sizes, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: spacing.xs,
    borderRadius: radii.field - 3
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card }
})
