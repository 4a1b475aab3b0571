import { View } from 'react-native'
import { ButtonRow } from '../../../components/faces/ActionBar.js'
import { FaceCrop } from '../../../components/faces/FaceCrop.js'
import { formatPhotoCount, getConfirmLabel, getSuggestionQuestion } from '../../../components/faces/faceText.js'
import { Card, Text, Touchable } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

const SLOT_COUNT = 4

export function SuggestionCard ({ group, onOpen, onConfirm, onChoosePerson }) {
  const styles = useStyles(createStyles)
  const { faces, person } = group
  const shownFaces = faces.length > SLOT_COUNT ? faces.slice(0, SLOT_COUNT - 1) : faces
  return (
    <Card role='group' aria-label={person.name} style={styles.card}>
      <View>
        <View style={styles.heading}>
          <Text role='heading' variant='name' style={styles.question}>{getSuggestionQuestion(person)}</Text>
          <Text variant='secondary'>{formatPhotoCount(group)}</Text>
        </View>
        <Text variant='secondary'>{person.name}</Text>
      </View>
      <Touchable aria-label={`Check each face of ${person.name}`} onPress={onOpen} style={styles.faces}>
        {shownFaces.map((face) => <FaceCrop key={face.id} face={face} style={styles.slot} />)}
        {faces.length > shownFaces.length && (
          <View style={[styles.slot, styles.more]}>
            <Text variant='bodyStrong' color='primary' maxFontSizeMultiplier={1.5}>+{faces.length - shownFaces.length}</Text>
          </View>
        )}
      </Touchable>
      <ButtonRow buttons={[{ label: 'Someone else', variant: 'secondary', onPress: onChoosePerson }, { label: getConfirmLabel(group), onPress: onConfirm }]} />
    </Card>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  question: { flex: 1 },
  faces: { flexDirection: 'row', marginRight: '-2%' },
  slot: { width: '23%', aspectRatio: 1, marginRight: '2%' },
  more: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.thumbnail, backgroundColor: colors.primaryContainer }
})
