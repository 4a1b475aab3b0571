import { useLocalSearchParams, useRouter } from 'expo-router'
import { Controller } from 'react-hook-form'
import { View } from 'react-native'
import { MediaTile } from '../../components/media/MediaTile.js'
import { SharingExplainer } from '../../components/sharing/SharingExplainer.js'
import { Button, FormScreen, FormTextField, Header, Text } from '../../components/ui/index.js'
import { KinleafError } from '../../domain/errors.js'
import { useGoBack, useLibrary, useLibraryQuery } from '../../hooks/index.js'
import { MEMORY_TOPICS } from '../../hooks/topics.js'
import { useCollection } from '../../hooks/useCollections.js'
import { useRecordForm } from '../../hooks/useRecordForm.js'
import { useStyles } from '../../theme/index.js'

const COVER_MEMORY_COUNT = 40

export default function CollectionEditor () {
  const router = useRouter()
  const goBack = useGoBack()
  const { id, memoryId } = useLocalSearchParams()
  const { collections } = useLibrary()
  const collection = useCollection(id)

  async function saveCollection (details) {
    if (details.name.trim() === '') throw new KinleafError('invalid_fields', 'collection has invalid fields: name', { fieldErrors: { name: 'Enter a name.' } })
    if (id) return collections.updateDetails(id, details)
    const newId = await collections.createCollection(details)
    if (memoryId) await collections.addMemories(newId, [memoryId])
    return newId
  }

  const { form: { control }, submit } = useRecordForm({
    defaultValues: collection?.details ?? { name: '' },
    save: saveCollection,
    onSaved: (newId) => id ? goBack() : router.replace(`/collection/${newId}`)
  })

  return (
    <FormScreen
      header={<Header leading='close' title={id ? 'Edit collection' : 'New collection'} />}
      footer={<Button label={id ? 'Save' : 'Create'} onPress={submit.run} isLoading={submit.isPending} />}
    >
      <FormTextField control={control} name='name' label='Name' placeholder='Summers at the lake' autoFocus={!id} hint={id ? undefined : 'Nobody else sees it until you invite them.'} />
      {id
        ? <Controller control={control} name='coverMediaId' render={({ field }) => <CoverField collectionId={id} value={field.value} onChange={field.onChange} />} />
        : <SharingExplainer kind='memories' />}
    </FormScreen>
  )
}

function CoverField ({ collectionId, value, onChange }) {
  const styles = useStyles(createStyles)
  const { data: memories = [] } = useLibraryQuery({
    key: ['coverChoices', collectionId],
    topics: MEMORY_TOPICS,
    load: ({ collections }) => collections.listMemories(collectionId, { limit: COVER_MEMORY_COUNT })
  })
  const pictures = memories.flatMap((memory) => memory.media).filter((media) => media.files.thumbnail)
  if (pictures.length === 0) return null
  return (
    <>
      <Text variant='labelStrong'>Cover</Text>
      <View role='radiogroup' aria-label='Cover' style={styles.grid}>
        {pictures.map((media) => (
          <View key={media.id} style={[styles.ring, media.id === value && styles.selectedRing]}>
            <MediaTile media={media} role='radio' aria-checked={media.id === value} onPress={() => onChange(media.id)} style={styles.tile} />
          </View>
        ))}
      </View>
    </>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  ring: { width: '33.33%', padding: 2, borderWidth: 3, borderRadius: radii.card, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.primary },
  tile: { aspectRatio: 1 }
})
