import { useEffect } from 'react'
import { useLibraryQuery } from './useLibraryQuery.js'

const FACE_TOPICS = ['face', 'person', 'media']

/** `data` is `{ groups, isMatching }`. In a large library the suggestions arrive over several loads. */
export function useFaceGroups () {
  const query = useLibraryQuery({ key: ['faceGroups'], topics: FACE_TOPICS, load: ({ faces }) => faces.listGroups() })
  const { data, dataUpdatedAt, refetch } = query

  useEffect(() => {
    if (data?.isMatching) refetch({ cancelRefetch: false })
  }, [data, dataUpdatedAt, refetch])

  return query
}

/** `data` is `{ photo, faces }`, where `photo` is null if it is not on this device. */
export function usePhotoFaces (mediaId) {
  return useLibraryQuery({
    key: ['photoFaces', mediaId],
    topics: FACE_TOPICS,
    load: async ({ records, faces }) => ({ photo: await records.get('media', mediaId), faces: await faces.listFacesOfPhoto(mediaId) })
  })
}

export function useUnreviewedPhotoIds () {
  return useLibraryQuery({ key: ['unreviewedPhotoIds'], topics: FACE_TOPICS, load: ({ faces }) => faces.listUnreviewedPhotoIds() })
}
