import { useLocalSearchParams } from 'expo-router'
import { MissingRecord } from '../../components/MissingRecord.js'
import { Header, QueryBoundary, Screen } from '../../components/ui/index.js'
import { useLibraryQuery } from '../../hooks/index.js'
import { MediaPager } from './components/MediaPager.js'

/** Returns the pictures that can be swiped through: those of the person, of the memory, or `id` alone. */
async function loadPictures ({ media, records }, { id, personId }) {
  if (personId) return media.listPicturesOfPerson(personId)
  const item = await records.get('media', id)
  const parentId = item?.memoryId ?? item?.postId
  if (!parentId) return item ? [item] : []
  return (await records.list('media', { parentIds: [parentId] })).filter(({ kind }) => kind !== 'audio')
}

export default function MediaViewer () {
  const { id, personId } = useLocalSearchParams()
  const query = useLibraryQuery({ key: ['viewerPictures', id, personId], topics: ['media', 'collection'], load: async (library) => library.access.addAccess('media', await loadPictures(library, { id, personId })) })
  if (query.data?.length > 0) return <MediaPager mediaItems={query.data} initialId={id} personId={personId} />
  return (
    <Screen header={<Header leading='close' />}>
      <QueryBoundary query={query} skeleton={null}>{() => <MissingRecord noun='photo' />}</QueryBoundary>
    </Screen>
  )
}
