import { useRouter } from 'expo-router'
import { useEffect, useRef, useState } from 'react'
import { EmptyState, Header, IconButton, Screen } from '../../components/ui/index.js'
import { useAction, useAdapters, useDiscardGuard, useImageConsent, useLibrary } from '../../hooks/index.js'
import { BatchForm } from './components/BatchForm.js'

export default function PhotoImport () {
  const router = useRouter()
  const { mediaPicker } = useAdapters()
  const { photoImport } = useLibrary()
  const { ensureConsent } = useImageConsent()
  const [photos, setPhotos] = useState([])
  const { allowLeaving } = useDiscardGuard(photos.length > 0)
  // The picker's plaintext copies, which are removed on leaving unless the import has taken them.
  const unsavedPhotosRef = useRef([])

  useEffect(() => () => { Promise.allSettled([photoImport.discardPhotos(unsavedPhotosRef.current)]) }, [photoImport])

  const pickPhotos = useAction(async () => {
    const pickedPhotos = (await mediaPicker.pickFromLibrary({ kinds: ['photo'] })).map((asset) => ({ id: asset.uri, asset, rotation: 0 }))
    unsavedPhotosRef.current = [...unsavedPhotosRef.current, ...pickedPhotos]
    setPhotos([...photos, ...pickedPhotos])
  })

  const startImport = useAction(async ({ date }) => {
    // The photos are imported whatever the answer. Without consent they wait in the face queue.
    await ensureConsent()
    unsavedPhotosRef.current = []
    photoImport.importPhotos(photos, { date })
    allowLeaving()
    router.replace('/faces/review')
  })

  const hasPhotos = photos.length > 0
  return (
    <Screen header={<Header title='Import photos' trailing={hasPhotos && <IconButton icon='add' label='Choose more photos' onPress={pickPhotos.run} />} />}>
      {hasPhotos
        ? <BatchForm photos={photos} onChangePhotos={setPhotos} onSubmit={startImport.run} />
        : (
          <EmptyState
            icon='images'
            title='Bring in an album'
            message='Choose a handful of photos or hundreds. Each becomes a memory, and any you have imported before are skipped.'
            action={{ label: 'Choose photos', isLoading: pickPhotos.isPending, onPress: pickPhotos.run }}
          />
          )}
    </Screen>
  )
}
