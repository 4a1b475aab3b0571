import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { MissingRecord } from '../../components/MissingRecord.js'
import { Header, IconButton, QueryBoundary, Screen } from '../../components/ui/index.js'
import { useGoBack } from '../../hooks/index.js'
import { usePhotoFaces, useUnreviewedPhotoIds } from '../../hooks/useFaces.js'
import { PhotoReview } from './components/PhotoReview.js'

/** With the parameter `hasNext`, it goes on to each other photo that has an unconfirmed face. */
export default function PhotoFaces () {
  const { id, hasNext } = useLocalSearchParams()
  const goBack = useGoBack()
  const [visitedIds, setVisitedIds] = useState([id])
  const query = usePhotoFaces(visitedIds.at(-1))
  const { data: unreviewedIds = [] } = useUnreviewedPhotoIds()
  const remainingIds = hasNext ? unreviewedIds.filter((photoId) => !visitedIds.includes(photoId)) : []

  const title = hasNext ? `Photo ${visitedIds.length} of ${visitedIds.length + remainingIds.length}` : 'Tag faces'
  const mainButton = remainingIds.length > 0
    ? { label: 'Next photo', onPress: () => setVisitedIds([...visitedIds, remainingIds[0]]) }
    : { label: 'Done', onPress: goBack }
  const showPreviousPhoto = () => setVisitedIds(visitedIds.slice(0, -1))

  return (
    <Screen header={<Header title={title} trailing={visitedIds.length > 1 && <IconButton icon='arrow-undo-outline' label='Previous photo' onPress={showPreviousPhoto} />} />}>
      <QueryBoundary query={query}>
        {({ photo, faces }) => photo?.kind === 'photo' ? <PhotoReview key={photo.id} photo={photo} faces={faces} mainButton={mainButton} /> : <MissingRecord noun='photo' />}
      </QueryBoundary>
    </Screen>
  )
}
