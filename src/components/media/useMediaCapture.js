import { useEffect, useRef, useState } from 'react'
import { MAX_MEDIA_PER_MEMORY, assertMediaCountAllowed } from '../../domain/mediaRules.js'
import { useAction, useActionMenu, useAdapters, useLibrary } from '../../hooks/index.js'
import { useErrorRemedy } from '../../hooks/useErrorRemedy.js'
import { RecorderSheet } from './RecorderSheet.js'

/**
 * Picks, shoots or records media for something that is being written, and hands each encrypted draft to `onAdd`.
 * A refused file is explained and the others are kept. Drafts that were not saved are removed on unmount, or by `releaseDrafts`.
 * Render `recorderSheet` once.
 * @param {object} options
 * @param {number} options.mediaCount How many items there are already.
 * @param {(draft: import('../../services/media/mediaService.js').Media) => void} options.onAdd
 * @param {() => void} [options.onNavigate] See `useErrorRemedy`.
 */
export function useMediaCapture ({ mediaCount, onAdd, onNavigate }) {
  const { audio, files, mediaPicker } = useAdapters()
  const { media } = useLibrary()
  const openActionMenu = useActionMenu()
  const showError = useErrorRemedy({ onNavigate })
  const draftsRef = useRef([])
  const recordingRef = useRef(null)
  const [recording, setRecording] = useState(null)
  const [preparingCount, setPreparingCount] = useState(0)

  useEffect(() => () => {
    const stopPromise = recordingRef.current?.stop().then(({ uri }) => files.removeFile(uri))
    // Whatever is left, as at sign-out, is removed at the next start.
    Promise.allSettled([stopPromise, media.releaseDrafts(draftsRef.current)])
  }, [files, media])

  async function addAssets (assets) {
    let addedCount = 0
    let firstError
    for (const [index, asset] of assets.entries()) {
      setPreparingCount(assets.length - index)
      try {
        assertMediaCountAllowed(mediaCount + addedCount + 1)
        const draft = await media.createDraft(asset)
        draftsRef.current.push(draft)
        addedCount += 1
        onAdd(draft)
      } catch (error) {
        firstError ??= error
        await files.removeFile(asset.uri)
      }
    }
    setPreparingCount(0)
    if (firstError) throw firstError
  }

  const capture = useAction(async (startCapture) => {
    assertMediaCountAllowed(mediaCount + 1)
    await startCapture()
  }, { onError: showError })

  const pickFromLibrary = (kinds) => capture.run(async () => addAssets(await mediaPicker.pickFromLibrary({ kinds, maxCount: MAX_MEDIA_PER_MEMORY - mediaCount })))
  const captureWithCamera = (kind) => capture.run(async () => addAssets(await mediaPicker.captureWithCamera(kind)))

  const endRecording = useAction(async (durationSec) => {
    const stopPromise = recordingRef.current?.stop()
    recordingRef.current = null
    setRecording(null)
    const file = await stopPromise
    if (!file) return
    if (durationSec === undefined) await files.removeFile(file.uri)
    else await addAssets([{ kind: 'audio', durationSec, ...file }])
  }, { onError: showError })

  return {
    preparingCount,
    pickFromLibrary,
    captureWithCamera,
    releaseDrafts: () => media.releaseDrafts(draftsRef.current.splice(0)),

    openMediaMenu: () => openActionMenu({
      actions: [
        { label: 'Choose photos or videos', icon: 'images-outline', onPress: () => pickFromLibrary(['photo', 'video']) },
        { label: 'Take a photo', icon: 'camera-outline', onPress: () => captureWithCamera('photo') },
        { label: 'Record a video', icon: 'videocam-outline', onPress: () => captureWithCamera('video') }
      ]
    }),

    startRecording: () => capture.run(async () => {
      recordingRef.current = await audio.startRecording()
      setRecording(recordingRef.current)
    }),

    recorderSheet: <RecorderSheet recording={recording} onKeep={endRecording.run} onDiscard={() => endRecording.run()} />
  }
}
