import { useRouter } from 'expo-router'
import { useState } from 'react'
import { GroupTile } from '../../components/faces/GroupTile.js'
import { QueueStatus } from '../../components/faces/QueueStatus.js'
import { TileGrid, TileGridSkeleton } from '../../components/faces/TileGrid.js'
import { useFaceActions } from '../../components/faces/useFaceActions.js'
import { Button, EmptyState, Header, IconButton, QueryBoundary, Screen, SectionHeader, formatCount } from '../../components/ui/index.js'
import { useLibrary, useObservable } from '../../hooks/index.js'
import { useFaceGroups, useUnreviewedPhotoIds } from '../../hooks/useFaces.js'
import { SuggestionCard } from './components/SuggestionCard.js'

const SUGGESTION_PAGE_SIZE = 3

export default function FaceReview () {
  const router = useRouter()
  const query = useFaceGroups()
  const firstPhotoId = useUnreviewedPhotoIds().data?.[0]
  const { confirmFaces, choosePerson, personPicker } = useFaceActions()
  const [shownCount, setShownCount] = useState(SUGGESTION_PAGE_SIZE)

  const openGroup = (group) => router.push(`/faces/group/${group.id}`)

  function renderGroups ({ groups }) {
    const suggestedGroups = groups.filter((group) => group.status === 'suggested')
    const unnamedGroups = groups.filter((group) => group.status === 'unnamed')
    if (suggestedGroups.length + unnamedGroups.length === 0) return <NothingToReview />
    const header = (
      <>
        {suggestedGroups.slice(0, shownCount).map((group) => (
          <SuggestionCard
            key={group.id}
            group={group}
            onOpen={() => openGroup(group)}
            onConfirm={() => confirmFaces(group.faces, group.person)}
            onChoosePerson={() => choosePerson(group.faces)}
          />
        ))}
        {suggestedGroups.length > shownCount && (
          <Button variant='text' label={formatCount(suggestedGroups.length - shownCount, 'more suggestion')} onPress={() => setShownCount(shownCount + SUGGESTION_PAGE_SIZE)} />
        )}
        {unnamedGroups.length > 0 && <SectionHeader title='Unnamed' />}
      </>
    )
    return (
      <TileGrid items={unnamedGroups} ListHeaderComponent={header} renderTile={(group) => <GroupTile group={group} unnamedLabel='Add a name' onPress={() => openGroup(group)} />} />
    )
  }

  const byPhotoButton = firstPhotoId && <IconButton icon='image-outline' label='Review photo by photo' onPress={() => router.push(`/faces/photo/${firstPhotoId}?hasNext=true`)} />
  return (
    <Screen header={<Header title='Review faces' trailing={byPhotoButton} hasSyncBanner={false} />}>
      <QueueStatus />
      <QueryBoundary query={query} skeleton={<TileGridSkeleton />}>{renderGroups}</QueryBoundary>
      {personPicker}
    </Screen>
  )
}

function NothingToReview () {
  const router = useRouter()
  const { photoImport, faceQueue } = useLibrary()
  const { remainingCount } = useObservable(photoImport)
  const { phase } = useObservable(faceQueue)
  if (phase === 'needsConsent') {
    return <EmptyState icon='images' title='Your photos are in Memories' message='To name someone by hand, open a photo and choose “Tag faces”.' action={{ label: 'See memories', onPress: () => router.dismissTo('/memories') }} />
  }
  if (remainingCount > 0 || phase !== 'idle') return <EmptyState icon='scan' title='Faces will appear here' message='You can start naming them as soon as the first ones are found.' />
  return <EmptyState icon='checkmark-done' tone='secondary' title='All caught up' message='There are no faces waiting for a name.' action={{ label: 'Import more photos', onPress: () => router.replace('/faces/import') }} />
}
