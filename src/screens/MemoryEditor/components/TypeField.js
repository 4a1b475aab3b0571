import { View } from 'react-native'
import { MEMORY_TYPE_ICONS } from '../../../components/memories/memoryTypeIcons.js'
import { Chip } from '../../../components/ui/index.js'
import { MEMORY_TYPES } from '../../../domain/entities/memory.js'
import { MEMORY_TYPE_LABELS } from '../../../domain/memoryText.js'
import { useTheme } from '../../../theme/index.js'

export function TypeField ({ value, onChange }) {
  const { spacing } = useTheme()
  return (
    <View role='radiogroup' aria-label='Type' style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm }}>
      {MEMORY_TYPES.map((type) => (
        <Chip
          key={type}
          role='radio'
          aria-checked={type === value}
          aria-selected={undefined}
          label={MEMORY_TYPE_LABELS[type]}
          icon={`${MEMORY_TYPE_ICONS[type]}-outline`}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </View>
  )
}
