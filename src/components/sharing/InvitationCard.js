import { View } from 'react-native'
import { getMemberName, getOwner } from '../../domain/sharing/sharingText.js'
import { useAction, useLibrary } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { Button, Card, Text, getErrorMessage } from '../ui/index.js'

function getExplanation ({ state, role, problem }, ownerName) {
  if (problem) return getErrorMessage({ code: problem })
  if (state === 'awaitingKeys') return `You can accept once ${ownerName} next opens Kinleaf, which unlocks it for you.`
  return role === 'editor' ? 'You’ll be able to read, comment and make changes.' : 'You’ll be able to read, comment and react.'
}

export function InvitationCard ({ collection }) {
  const styles = useStyles(createStyles)
  const { members } = useLibrary()
  const accept = useAction(() => members.acceptInvitation(collection.id))
  const decline = useAction(() => members.leaveCollection(collection.id))
  const owner = getOwner(collection)
  const ownerName = owner ? getMemberName(owner) : 'Someone'
  return (
    <Card tone='secondary' style={styles.card}>
      <Text variant='overline' color='secondary'>Invitation</Text>
      <Text variant='name'>{ownerName} invited you to {collection.details.name || (collection.kind === 'tree' ? 'a family tree' : 'a collection')}</Text>
      <Text variant='secondary'>{owner && `${owner.email}\n`}{getExplanation(collection, ownerName)}</Text>
      <View style={styles.buttons}>
        <Button variant='text' isCompact label='Decline' isLoading={decline.isPending} onPress={decline.run} style={styles.button} />
        {collection.state === 'invited' && !collection.problem && <Button isCompact label='Accept' isLoading={accept.isPending} onPress={accept.run} style={styles.button} />}
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 }
})
