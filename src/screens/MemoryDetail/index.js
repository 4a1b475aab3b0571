import { useLocalSearchParams, useRouter } from 'expo-router'
import { View } from 'react-native'
import { AudioPlayer } from '../../components/media/AudioPlayer.js'
import { MemoryThumbnail } from '../../components/memories/MemoryThumbnail.js'
import { Story } from '../../components/memories/Story.js'
import { MissingRecord } from '../../components/MissingRecord.js'
import { PersonChip } from '../../components/people/PersonChip.js'
import { MatchScrollView } from '../../components/search/SearchMatch.js'
import { CollectionChips } from '../../components/sharing/CollectionChips.js'
import { Button, Chip, Header, IconButton, QueryBoundary, Screen, Text } from '../../components/ui/index.js'
import { formatDate } from '../../domain/dates/formatDate.js'
import { MEMORY_TYPE_LABELS, getMemoryTitle } from '../../domain/memoryText.js'
import { joinDetails } from '../../domain/personText.js'
import { useMemory } from '../../hooks/useMemories.js'
import { useStyles } from '../../theme/index.js'
import { MemoryGallery, MemoryPicture } from './components/MemoryGallery.js'
import { MemoryMenuButton } from './components/MemoryMenuButton.js'

export default function MemoryDetail () {
  const router = useRouter()
  const { id } = useLocalSearchParams()
  const query = useMemory(id)
  const editMemory = () => router.push(`/memory/${id}/edit`)
  const buttons = query.data?.canEdit && (
    <>
      <IconButton icon='create-outline' label='Edit memory' onPress={editMemory} />
      <MemoryMenuButton memory={query.data} />
    </>
  )
  return (
    <Screen isScrollable ScrollComponent={MatchScrollView} header={<Header trailing={buttons} />}>
      <QueryBoundary query={query}>
        {(memory) => memory ? <MemoryContent memory={memory} onEdit={editMemory} /> : <MissingRecord noun='memory' />}
      </QueryBoundary>
    </Screen>
  )
}

function MemoryContent ({ memory, onEdit }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const [firstPicture, ...otherPictures] = memory.media.filter((media) => media.kind !== 'audio')
  return (
    <View style={styles.content}>
      {firstPicture ? <MemoryPicture media={firstPicture} /> : <MemoryThumbnail memory={memory} />}
      <View>
        <Text variant='overline'>{joinDetails([MEMORY_TYPE_LABELS[memory.type], formatDate(memory.date) || 'Undated'])}</Text>
        <Text role='heading' variant='display'>{getMemoryTitle(memory)}</Text>
        <View style={styles.people}>
          {memory.people.map((person) => <PersonChip key={person.id} person={person} onPress={() => router.push(`/person/${person.id}`)} />)}
          {memory.guestNames.map((name, index) => <Chip key={index} icon='person-outline' label={name} />)}
          <CollectionChips collections={memory.collections} />
        </View>
      </View>
      {memory.media.filter((media) => media.kind === 'audio').map((media) => <AudioPlayer key={media.id} media={media} />)}
      {memory.body.trim() ? <Story body={memory.body} /> : memory.canEdit && <Button variant='secondary' icon='create-outline' label='Write the story' onPress={onEdit} />}
      {otherPictures.length > 0 && <MemoryGallery mediaItems={otherPictures} />}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  people: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.sm }
})
