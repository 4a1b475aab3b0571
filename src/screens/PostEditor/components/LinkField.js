import { useState } from 'react'
import { MemoryPickerSheet } from '../../../components/memories/MemoryPickerSheet.js'
import { PersonPickerSheet } from '../../../components/people/PersonPickerSheet.js'
import { Chip } from '../../../components/ui/index.js'
import { getMemoryTitle } from '../../../domain/memoryText.js'

/** Points a post to something that its members can already read: a memory of the collection, or a person of the tree. */
export function LinkField ({ collection, value: { memory, person }, onChange }) {
  const [isPicking, setIsPicking] = useState(false)
  const isTree = collection.kind === 'tree'
  const icon = isTree ? 'person-outline' : 'sparkles-outline'
  const linkedName = person?.name ?? (memory && getMemoryTitle(memory))
  const sheetProps = { isOpen: isPicking, onClose: () => setIsPicking(false) }

  function selectLink (link) {
    setIsPicking(false)
    onChange(link)
  }

  return (
    <>
      {linkedName
        ? <Chip isSelected icon={icon} label={linkedName} trailingIcon='close' aria-label={`Remove ${linkedName}`} onPress={() => onChange({})} />
        : <Chip icon={icon} label={isTree ? 'About a person' : 'About a memory'} onPress={() => setIsPicking(true)} />}
      {isTree
        ? <PersonPickerSheet {...sheetProps} title='Who is it about?' canAddPerson={false} collectionId={collection.id} onSelect={(person) => selectLink({ person })} />
        : <MemoryPickerSheet {...sheetProps} title='Which memory?' collectionId={collection.id} onSelect={(memory) => selectLink({ memory })} />}
    </>
  )
}
