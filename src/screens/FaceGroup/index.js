import { useLocalSearchParams, useRouter } from 'expo-router'
import { View } from 'react-native'
import { ActionBar } from '../../components/faces/ActionBar.js'
import { TileGrid, TileGridSkeleton } from '../../components/faces/TileGrid.js'
import { formatPhotoCount, getConfirmLabel, getFirstName, getSuggestionQuestion } from '../../components/faces/faceText.js'
import { useFaceActions } from '../../components/faces/useFaceActions.js'
import { EmptyState, Header, IconButton, QueryBoundary, Screen, Text, formatCount } from '../../components/ui/index.js'
import { useActionMenu, useConfirm, useGoBack } from '../../hooks/index.js'
import { useFaceGroups } from '../../hooks/useFaces.js'
import { useStyles } from '../../theme/index.js'
import { FaceTile } from './components/FaceTile.js'

function getHeading (group) {
  if (group.status === 'confirmed') return { title: group.person.name, hint: `${formatPhotoCount(group)}. Tap a face to use it as the portrait, or to untag it.` }
  const hint = group.faces.length > 1 ? `${formatPhotoCount(group)}. Take out any face that is someone else.` : 'Tap the face to see the whole photo.'
  return { title: group.person ? getSuggestionQuestion(group.person) : 'Who is this?', hint }
}

export default function FaceGroup () {
  const { id } = useLocalSearchParams()
  const router = useRouter()
  const styles = useStyles(createStyles)
  const goBack = useGoBack()
  const confirm = useConfirm()
  const openActionMenu = useActionMenu()
  const query = useFaceGroups()
  const group = query.data?.groups.find((candidate) => candidate.id === id)
  const actions = useFaceActions({ onConfirmed: (faces) => faces.length === group.faces.length && goBack() })

  /** Asks first, since `change` undoes work on many faces, and leaves afterwards. */
  async function changeGroup (change, confirmation) {
    if (await confirm({ ...confirmation, message: 'The photos themselves are kept.', isDestructive: true }) && await change(group.faces)) goBack()
  }

  function openGroupMenu () {
    const { status, person, faces } = group
    const faceCountText = formatCount(faces.length, 'face')
    const untagFaces = () => changeGroup(actions.separateFaces, { title: `Untag ${faceCountText}?`, confirmLabel: 'Untag' })
    const rejectFaces = () => changeGroup(actions.rejectFaces, { title: `Remove ${faceCountText}?`, confirmLabel: 'Remove' })
    const rejectSuggestion = async () => await actions.separateFaces(faces) && goBack()
    openActionMenu({
      actions: status === 'confirmed'
        ? [
            { label: 'Open their page', icon: 'person-outline', onPress: () => router.push(`/person/${person.id}`) },
            { label: 'Rename', icon: 'create-outline', onPress: () => router.push(`/person/${person.id}/edit`) },
            { label: 'Merge into someone else', icon: 'git-merge-outline', onPress: () => actions.choosePerson(faces) },
            { label: 'Untag all', icon: 'person-remove-outline', isDestructive: true, onPress: untagFaces }
          ]
        : [
            person && { label: `It’s not ${getFirstName(person)}`, icon: 'person-remove-outline', onPress: rejectSuggestion },
            { label: 'Not a face', icon: 'close-circle-outline', isDestructive: true, onPress: rejectFaces }
          ].filter(Boolean)
    })
  }

  const openFaceMenu = (face) => openActionMenu({
    actions: [{ label: 'See the photo', icon: 'image-outline', onPress: () => router.push(`/faces/photo/${face.mediaId}`) }, ...actions.getMenuActions(face)]
  })

  function renderGroup () {
    if (!group) return <EmptyState icon='checkmark-done' tone='secondary' title='No faces left here' message='They have been named or moved.' action={{ label: 'Go back', onPress: goBack }} />
    const { status, person, faces } = group
    const { title, hint } = getHeading(group)
    const choosePerson = () => actions.choosePerson(faces)
    const canRemove = status !== 'confirmed' && faces.length > 1
    return (
      <>
        <TileGrid
          items={faces}
          ListHeaderComponent={<View style={styles.heading}><Text role='heading' variant='title'>{title}</Text><Text variant='secondary'>{hint}</Text></View>}
          renderTile={(face, index) => (
            <FaceTile face={face} number={index + 1} onPress={() => openFaceMenu(face)} onRemove={canRemove ? () => actions.separateFaces([face]) : undefined} />
          )}
        />
        {status === 'unnamed' && <ActionBar buttons={[{ label: 'Add a name', onPress: choosePerson }]} />}
        {status === 'suggested' && (
          <ActionBar buttons={[{ label: 'Someone else', variant: 'secondary', onPress: choosePerson }, { label: getConfirmLabel(group), onPress: () => actions.confirmFaces(faces, person) }]} />
        )}
      </>
    )
  }

  return (
    <Screen header={<Header title='Faces' trailing={group && <IconButton icon='ellipsis-horizontal' label='More' onPress={openGroupMenu} />} />}>
      <QueryBoundary query={query} skeleton={<TileGridSkeleton />}>{renderGroup}</QueryBoundary>
      {actions.personPicker}
    </Screen>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md }
})
