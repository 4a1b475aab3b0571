import { useAction, useAdapters, useLibrary } from '../../../hooks/index.js'
import { useErrorRemedy } from '../../../hooks/useErrorRemedy.js'

/** Returns an action whose `run({ source, isPortrait })` saves photos of a person from the `library` or the `camera`. */
export function useAddPhotos (personId) {
  const { mediaPicker } = useAdapters()
  const { media } = useLibrary()
  return useAction(async ({ source, isPortrait = false }) => {
    const assets = source === 'camera'
      ? await mediaPicker.captureWithCamera('photo')
      : await mediaPicker.pickFromLibrary({ kinds: ['photo'], maxCount: isPortrait ? 1 : undefined })
    let firstError
    for (const asset of assets) {
      await media.addPersonPhoto(personId, asset, { isPortrait }).catch((error) => { firstError ??= error })
    }
    if (firstError) throw firstError
  }, { onError: useErrorRemedy() })
}
