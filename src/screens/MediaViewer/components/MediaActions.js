import { useRouter } from 'expo-router'
import { IconButton, showToast } from '../../../components/ui/index.js'
import { MEDIA_KIND_NOUNS } from '../../../domain/mediaText.js'
import { useAction, useActionMenu, useAdapters, useConfirm, useLibrary } from '../../../hooks/index.js'
import { useErrorRemedy } from '../../../hooks/useErrorRemedy.js'
import { usePerson } from '../../../hooks/usePeople.js'

/** @param {{ media: object, personId?: string, onDeleted: () => void }} props `personId` is set when the viewer was opened from a person's photos. */
export function MediaActions ({ media, personId, onDeleted }) {
  const router = useRouter()
  const library = useLibrary()
  const { fileExport } = useAdapters()
  const { data: person } = usePerson(personId)
  const confirm = useConfirm()
  const openActionMenu = useActionMenu()
  const { run, isPending } = useAction((action) => action(), { onError: useErrorRemedy() })

  const shareCopy = () => library.media.withTemporaryCopy(media, 'content', fileExport.shareFile)

  async function saveCopy () {
    await library.media.withTemporaryCopy(media, 'original', fileExport.saveToPhotos)
    showToast('Saved to your photos')
  }

  async function setAsPortrait () {
    await library.media.setPortrait(personId, media.id)
    showToast('Portrait changed')
  }

  async function deleteMedia () {
    const title = `Delete this ${MEDIA_KIND_NOUNS[media.kind]}?`
    if (!await confirm({ title, message: media.collections.length > 0 ? 'It is removed for everyone it is shared with.' : 'It is removed from Kinleaf on all your devices.', confirmLabel: 'Delete', isDestructive: true })) return
    onDeleted()
    await library.media.deleteMedia(media.id)
  }

  const openMenu = () => openActionMenu({
    actions: [
      media.kind === 'photo' && { label: 'Tag faces', icon: 'scan-outline', onPress: () => router.push(`/faces/photo/${media.id}`) },
      { label: 'Save to my photos', icon: 'download-outline', onPress: () => run(saveCopy) },
      person?.canEdit && media.kind === 'photo' && { label: 'Use as portrait', icon: 'person-circle-outline', onPress: () => run(setAsPortrait) },
      personId && media.memoryId && { label: 'Open its memory', icon: 'sparkles-outline', onPress: () => router.replace(`/memory/${media.memoryId}`) },
      media.canDelete && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => run(deleteMedia) }
    ].filter(Boolean)
  })

  return (
    <>
      <IconButton variant='onPhoto' icon='share-outline' label='Share a copy' isDisabled={isPending} onPress={() => run(shareCopy)} />
      <IconButton variant='onPhoto' icon='ellipsis-horizontal' label='More' isDisabled={isPending} onPress={openMenu} />
    </>
  )
}
