import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLibraryPages } from '../../hooks/index.js'
import { MEMORY_TOPICS } from '../../hooks/topics.js'
import { useTheme } from '../../theme/index.js'
import { Icon, QueryBoundary, Sheet, Text, TextField } from '../ui/index.js'
import { MemoryRow } from './MemoryRow.js'

async function loadMemories ({ collections, memories, search }, { queryText, collectionId }, page) {
  if (!queryText) return collectionId ? collections.listMemories(collectionId, page) : memories.listMemories(page)
  const { results } = await search.search(queryText, { ...page, filters: { kind: 'memory', collectionId } })
  return results.map((result) => result.memory)
}

/**
 * Finds a memory.
 * @param {object} props Also takes `isOpen`, `onClose` and `title`.
 * @param {(memory: import('../../services/memories/memoriesService.js').Memory) => void} props.onSelect
 * @param {string} [props.collectionId] Offers only the memories of this collection.
 * @param {(memory: object) => boolean} [props.isSelected] Makes it a multiple choice, with check marks.
 * @param {import('react').ReactNode} [props.footer]
 */
export function MemoryPickerSheet ({ isOpen, onClose, title, ...props }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTall>
      <MemoryPicker {...props} />
    </Sheet>
  )
}

function MemoryPicker ({ collectionId, isSelected, onSelect, footer }) {
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const [typedText, setTypedText] = useState('')
  const queryText = typedText.trim()
  const query = useLibraryPages({
    key: ['memoryPicker', collectionId, queryText],
    topics: MEMORY_TOPICS,
    keepPrevious: true,
    load: (library, page) => loadMemories(library, { queryText, collectionId }, page)
  })

  function renderMemory ({ item: memory }) {
    if (!isSelected) return <MemoryRow memory={memory} onPress={() => onSelect(memory)} />
    const isChecked = isSelected(memory)
    const checkMark = <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={26} color={isChecked ? 'primary' : 'textSecondary'} />
    return <MemoryRow memory={memory} role='checkbox' aria-checked={isChecked} trailing={checkMark} onPress={() => onSelect(memory)} />
  }

  return (
    <>
      <TextField label='Find a memory' placeholder='Find a memory' isLabelHidden variant='pill' icon='search' value={typedText} onChangeText={setTypedText} style={{ marginHorizontal: spacing.gutter }} />
      <QueryBoundary query={query}>
        {(memories) => (
          <BottomSheetFlatList
            data={memories}
            extraData={isSelected}
            renderItem={renderMemory}
            onEndReached={query.loadMore}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={{ paddingBottom: insets.bottom }}
            ListEmptyComponent={<Text color='textSecondary' align='center' style={{ padding: spacing.xl }}>No memories found.</Text>}
          />
        )}
      </QueryBoundary>
      {footer}
    </>
  )
}
