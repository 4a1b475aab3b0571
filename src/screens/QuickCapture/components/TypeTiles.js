import { View } from 'react-native'
import { MEMORY_TYPE_ICONS } from '../../../components/memories/memoryTypeIcons.js'
import { Icon, Text, Touchable } from '../../../components/ui/index.js'
import { MEMORY_TYPE_LABELS } from '../../../domain/memoryText.js'
import { useAdapters } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'

const TYPES = ['meal', 'meeting', 'moment']

export function TypeTiles ({ value, onChange }) {
  const styles = useStyles(createStyles)
  const { haptics } = useAdapters()

  function selectType (type) {
    haptics.signalSelection()
    onChange(type)
  }

  return (
    <View role='radiogroup' aria-label='Type' style={styles.tiles}>
      {TYPES.map((type) => {
        const isSelected = type === value
        const color = isSelected ? 'primary' : 'textPrimary'
        return (
          <Touchable key={type} role='radio' aria-checked={isSelected} onPress={() => selectType(type)} style={[styles.tile, isSelected && styles.selected]}>
            <Icon name={MEMORY_TYPE_ICONS[type] + (isSelected ? '' : '-outline')} size={28} color={color} />
            <Text variant='labelStrong' color={color} maxFontSizeMultiplier={1.5}>{MEMORY_TYPE_LABELS[type]}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
})
