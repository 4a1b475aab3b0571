import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { toggleId } from '../../../components/people/PersonPickerSheet.js'
import { Button, Sheet, SwitchRow } from '../../../components/ui/index.js'
import { formatDate, formatLifeYears } from '../../../domain/dates/formatDate.js'
import { getMemoryTitle } from '../../../domain/memoryText.js'
import { useTheme } from '../../../theme/index.js'

function listItems ({ type, people, memories }) {
  const personItems = people.map((person) => ({ id: person.id, icon: 'person-outline', label: person.name, hint: formatLifeYears(person) }))
  const memoryItems = memories.map((memory) => ({ id: memory.id, icon: 'sparkles-outline', label: getMemoryTitle(memory), hint: formatDate(memory.date) }))
  return type === 'tree' ? [...personItems, ...memoryItems] : memoryItems
}

export function ExclusionsSheet ({ isOpen, source, excludedIds, onChange, onClose }) {
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const renderItem = ({ item: { id, icon, label, hint } }) => (
    <SwitchRow icon={icon} label={label} hint={hint || undefined} value={!excludedIds.includes(id)} onChange={() => onChange(toggleId(excludedIds, id))} />
  )
  return (
    <Sheet isTall isOpen={isOpen} onClose={onClose} title='In this book'>
      <BottomSheetFlatList data={listItems(source)} keyExtractor={(item) => item.id} renderItem={renderItem} />
      <Button label='Done' onPress={onClose} style={{ marginHorizontal: spacing.gutter, marginBottom: insets.bottom + spacing.lg }} />
    </Sheet>
  )
}
