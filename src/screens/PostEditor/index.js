import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { DraftStrip } from '../../components/media/DraftStrip.js'
import { useMediaCapture } from '../../components/media/useMediaCapture.js'
import { NoAccess } from '../../components/sharing/NoAccess.js'
import { Button, Chip, FormScreen, Header, Screen, Text, TextField } from '../../components/ui/index.js'
import { MAX_TEXT_LENGTH } from '../../domain/limits.js'
import { canAddRecords } from '../../domain/sharing/permissions.js'
import { useAction, useDiscardGuard, useGoBack, useLibrary } from '../../hooks/index.js'
import { useOpenCollections } from '../../hooks/useCollections.js'
import { useStyles } from '../../theme/index.js'
import { LinkField } from './components/LinkField.js'

export default function PostEditor () {
  const styles = useStyles(createStyles)
  const goBack = useGoBack()
  const parameters = useLocalSearchParams()
  const { threads } = useLibrary()
  const collections = useOpenCollections()
  const [collectionId, setCollectionId] = useState(parameters.collectionId ?? collections.at(-1)?.id)
  const [body, setBody] = useState('')
  const [media, setMedia] = useState([])
  const [link, setLink] = useState({})
  const capture = useMediaCapture({ mediaCount: media.length, onAdd: (draft) => setMedia((drafts) => [...drafts, draft]) })
  const collection = collections.find(({ id }) => id === collectionId)
  const hasContent = body.trim() !== '' || media.length > 0
  const { allowLeaving } = useDiscardGuard(hasContent)

  const publishPost = useAction(async () => {
    await threads.createPost(collectionId, { body: body.trim(), media, memoryId: link.memory?.id, personId: link.person?.id })
    allowLeaving()
    goBack()
  })

  function selectCollection (id) {
    setCollectionId(id)
    setLink({})
  }

  const header = <Header leading='close' title='New post' />
  if (collections.length === 0 && !hasContent) return <Screen header={header}><NoAccess /></Screen>
  return (
    <FormScreen header={header} footer={<Button label='Post' isDisabled={!hasContent || !collection} isLoading={publishPost.isPending || capture.preparingCount > 0} onPress={publishPost.run} />}>
      <View>
        <Text variant='labelStrong'>Share with the members of</Text>
        <View style={styles.chips}>
          {collections.map(({ id, details, role }) => (
            <Chip key={id} label={details.name} isSelected={id === collectionId} isDisabled={media.length > 0 && !canAddRecords(role)} onPress={() => selectCollection(id)} />
          ))}
        </View>
      </View>
      <TextField label='Your post' placeholder='Does anyone remember…' multiline autoFocus maxLength={MAX_TEXT_LENGTH} value={body} onChangeText={setBody} />
      <DraftStrip mediaItems={media} preparingCount={capture.preparingCount} onRemove={(draft) => setMedia(media.filter((item) => item !== draft))} />
      {collection && (
        <View style={styles.chips}>
          {canAddRecords(collection.role) && <Chip icon='images-outline' label='Add photos' onPress={() => capture.pickFromLibrary(['photo'])} />}
          <LinkField collection={collection} value={link} onChange={setLink} />
        </View>
      )}
    </FormScreen>
  )
}

const createStyles = ({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm }
})
