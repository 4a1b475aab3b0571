import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { useAdapters, useLibrary } from '../../hooks/index.js'

/** A file can arrive later: its uploader may be offline, or this device may be. */
const RETRY_INTERVAL_MS = 10_000
const MEMORY_CACHE_TIMES_MS = { thumbnail: 60_000, content: 5000 }

/** Decrypts a picture into memory. `data` is its URI. @param {'thumbnail' | 'content'} role */
export function useMediaImage (media, role, { enabled = true } = {}) {
  const library = useLibrary()
  const fileId = media?.files[role]?.id
  return useQuery({
    queryKey: ['mediaImage', fileId],
    queryFn: () => library.media.getImageUri(media, role),
    meta: { topics: [] },
    enabled: enabled && fileId !== undefined,
    gcTime: MEMORY_CACHE_TIMES_MS[role],
    refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS
  })
}

/** Decrypts a video or a recording into a temporary file, which lasts while the component is mounted. */
export function useTemporaryFile (media) {
  const { files } = useAdapters()
  const { fileStore } = useLibrary()
  // A new object with the same file, as after each sync, must not restart playback.
  const [mountedMedia] = useState(media)
  const [result, setResult] = useState({})

  useEffect(() => {
    const uriPromise = fileStore.createTemporaryCopy(mountedMedia, 'content')
    uriPromise.then((uri) => setResult({ uri }), (error) => setResult({ error }))
    return () => { Promise.allSettled([uriPromise.then(files.removeFile)]) }
  }, [files, fileStore, mountedMedia])

  return result
}
