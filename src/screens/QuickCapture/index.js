import { useRouter } from 'expo-router'
import { useAtom } from 'jotai'
import { useState } from 'react'
import { DraftStrip } from '../../components/media/DraftStrip.js'
import { useMediaCapture } from '../../components/media/useMediaCapture.js'
import { Button, IconButton, Sheet, TextField, showToast } from '../../components/ui/index.js'
import { getLocalDate } from '../../domain/dates/calendarDate.js'
import { getMemoryTitle } from '../../domain/memoryText.js'
import { DISCARD_CONFIRMATION, useAction, useAdapters, useConfirm, useLibrary } from '../../hooks/index.js'
import { usePeopleByIds } from '../../hooks/usePeople.js'
import { isQuickCaptureOpenAtom } from '../../state/atoms.js'
import { PeopleChooser } from './components/PeopleChooser.js'
import { TypeTiles } from './components/TypeTiles.js'

const EMPTY_DRAFT = { type: 'moment', personIds: [], body: '', media: [] }

/** Keeps a memory in three taps: a type, a person, Save. */
export default function QuickCapture () {
  const router = useRouter()
  const confirm = useConfirm()
  const { haptics } = useAdapters()
  const { memories } = useLibrary()
  const [isOpen, setIsOpen] = useAtom(isQuickCaptureOpenAtom)
  const [draft, setDraft] = useState(EMPTY_DRAFT)
  const { data: people = [] } = usePeopleByIds(draft.personIds)
  const hasContent = draft.body.trim() !== '' || draft.media.length > 0
  const updateDraft = (changes) => setDraft((previousDraft) => ({ ...previousDraft, ...changes }))
  const capture = useMediaCapture({
    mediaCount: draft.media.length,
    onAdd: (media) => setDraft((previousDraft) => ({ ...previousDraft, media: [...previousDraft.media, media] })),
    // The draft stays, for when the sheet is opened again.
    onNavigate: () => setIsOpen(false)
  })

  function closeSheet () {
    setIsOpen(false)
    setDraft(EMPTY_DRAFT)
    capture.releaseDrafts()
  }

  async function requestClose () {
    if (!hasContent || await confirm(DISCARD_CONFIRMATION)) closeSheet()
  }

  const saveMemory = useAction(async () => {
    const id = await memories.saveMemory({ ...draft, date: getLocalDate() })
    haptics.signalSuccess()
    closeSheet()
    showToast('Memory saved', { action: { label: 'Open', onPress: () => router.push(`/memory/${id}`) } })
  })

  const title = getMemoryTitle({ type: draft.type, people })
  return (
    <Sheet isOpen={isOpen} onClose={requestClose} canSwipeToClose={!hasContent} title='Keep a memory'>
      <TypeTiles value={draft.type} onChange={(type) => updateDraft({ type })} />
      <PeopleChooser selectedIds={draft.personIds} selectedPeople={people} onChange={(personIds) => updateDraft({ personIds })} />
      <TextField
        label='Add a few words'
        placeholder='Add a few words'
        isLabelHidden
        variant='pill'
        value={draft.body}
        onChangeText={(body) => updateDraft({ body })}
        trailing={
          <>
            <IconButton variant='plain' icon='camera-outline' label='Add a photo or video' onPress={capture.openMediaMenu} />
            <IconButton variant='plain' icon='mic-outline' label='Record' onPress={capture.startRecording} />
          </>
        }
      />
      <DraftStrip mediaItems={draft.media} preparingCount={capture.preparingCount} onRemove={(media) => updateDraft({ media: draft.media.filter((item) => item !== media) })} />
      {capture.recorderSheet}
      <Button
        label={`Save ${title[0].toLowerCase()}${title.slice(1)}`}
        onPress={saveMemory.run}
        isLoading={saveMemory.isPending || capture.preparingCount > 0}
        isDisabled={!hasContent && draft.personIds.length === 0}
      />
    </Sheet>
  )
}
