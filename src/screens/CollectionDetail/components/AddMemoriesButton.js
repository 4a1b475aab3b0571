import { useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MemoryPickerSheet } from '../../../components/memories/MemoryPickerSheet.js'
import { toggleId } from '../../../components/people/PersonPickerSheet.js'
import { SharingExplainer } from '../../../components/sharing/SharingExplainer.js'
import { Button, Sheet, formatCount } from '../../../components/ui/index.js'
import { useAction, useLibrary } from '../../../hooks/index.js'
import { useTheme } from '../../../theme/index.js'

/** Picks memories, says what the members will see, and adds them. */
export function AddMemoriesButton ({ collection, style }) {
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const { collections } = useLibrary()
  const [step, setStep] = useState(null)
  const [selectedIds, setSelectedIds] = useState([])
  const isInCollection = (memory) => memory.collections.some(({ id }) => id === collection.id)
  const countText = formatCount(selectedIds.length, 'memory', 'memories')

  const addMemories = useAction(async () => {
    await collections.addMemories(collection.id, selectedIds)
    setStep(null)
    setSelectedIds([])
  })

  const continueButton = (
    <Button
      label={selectedIds.length > 0 ? `Add ${countText}` : 'Choose memories'}
      isDisabled={selectedIds.length === 0}
      onPress={collection.members.length > 1 ? () => setStep('confirm') : addMemories.run}
      style={{ marginHorizontal: spacing.gutter, marginBottom: insets.bottom + spacing.lg }}
    />
  )

  return (
    <>
      <Button variant='secondary' isCompact icon='add' label='Add memories' onPress={() => setStep('pick')} style={style} />
      <MemoryPickerSheet
        isOpen={step === 'pick'}
        onClose={() => setStep(null)}
        title='Add memories'
        isSelected={(memory) => isInCollection(memory) || selectedIds.includes(memory.id)}
        onSelect={(memory) => !isInCollection(memory) && setSelectedIds(toggleId(selectedIds, memory.id))}
        footer={continueButton}
      />
      <Sheet isOpen={step === 'confirm'} onClose={() => setStep(null)} title={`Share ${countText}?`}>
        <SharingExplainer kind='memories' />
        <Button label='Share' isLoading={addMemories.isPending} onPress={addMemories.run} />
      </Sheet>
    </>
  )
}
