import { useState } from 'react'
import { ScrollView } from 'react-native'
import { ActionBar } from '../../../components/faces/ActionBar.js'
import { useFaceActions } from '../../../components/faces/useFaceActions.js'
import { Button, Text, formatCount, getErrorMessage, showToast } from '../../../components/ui/index.js'
import { useAction, useActionMenu, useImageConsent, useLibrary } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { BoxedPhoto } from './BoxedPhoto.js'
import { FaceRow } from './FaceRow.js'

function showDetectionError (error) {
  showToast(error.code === 'network_unreachable' ? 'Needs connection. You can still add faces by hand.' : getErrorMessage(error), { tone: 'error' })
}

/** `mainButton` holds the props of the Button that leaves this photo. */
export function PhotoReview ({ photo, faces, mainButton }) {
  const styles = useStyles(createStyles)
  const library = useLibrary()
  const openActionMenu = useActionMenu()
  const { ensureConsent } = useImageConsent()
  const actions = useFaceActions()
  const [isDrawing, setIsDrawing] = useState(false)

  const openFaceMenu = (face) => openActionMenu({ title: face.person?.name, actions: actions.getMenuActions(face) })

  const addFace = useAction(async (box) => {
    setIsDrawing(false)
    actions.choosePerson([{ id: await library.faces.addDrawnFace(photo.id, box) }])
  })

  const detectFaces = useAction(async () => {
    if (!await ensureConsent()) return
    const { length: faceCount } = await library.faceQueue.detectFaces(photo.id)
    showToast(faceCount > 0 ? `Found ${formatCount(faceCount, 'face')}` : 'We found no new faces')
  }, { onError: showDetectionError })

  return (
    <>
      <BoxedPhoto photo={photo} faces={faces} isDrawing={isDrawing} onDraw={addFace.run} onPressFace={openFaceMenu} />
      <ScrollView>
        {isDrawing && <Text align='center' color='textSecondary' style={styles.hint}>Drag a box round the face, or tap it.</Text>}
        {!isDrawing && faces.length === 0 && <Text align='center' color='textSecondary' style={styles.hint}>Nobody is tagged in this photo yet.</Text>}
        {!isDrawing && faces.map((face, index) => (
          <FaceRow
            key={face.id}
            face={face}
            number={index + 1}
            onConfirm={() => actions.confirmFaces([face], face.person)}
            onChoosePerson={() => actions.choosePerson([face])}
            onOpenMenu={() => openFaceMenu(face)}
          />
        ))}
        {!isDrawing && !faces.some((face) => face.embedding) && (
          <Button variant='text' icon='scan-outline' label='Find faces for me' isLoading={detectFaces.isPending} onPress={detectFaces.run} />
        )}
      </ScrollView>
      <ActionBar
        buttons={isDrawing
          ? [{ label: 'Cancel', variant: 'neutral', onPress: () => setIsDrawing(false) }]
          : [{ label: 'Add a face', variant: 'secondary', icon: 'add', onPress: () => setIsDrawing(true) }, mainButton]}
      />
      {actions.personPicker}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  hint: { padding: spacing.lg }
})
