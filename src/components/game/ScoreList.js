import { View } from 'react-native'
import { formatScore } from '../../domain/game/rules.js'
import { useAccountState, useLibrary } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { Avatar, Icon, Text } from '../ui/index.js'

/** The two players of a challenge in a direct `chat`, with a trophy for the winner. `scores` is by user id. */
export function ScoreList ({ chat, mode, scores }) {
  const styles = useStyles(createStyles)
  const { userId } = useLibrary()
  const { user } = useAccountState()
  const ownScore = scores[userId]
  const peerScore = Object.entries(scores).find(([playerId]) => playerId !== userId)?.[1]
  const players = [
    { id: userId, name: user.displayName, label: 'You', score: ownScore, isWinner: ownScore > peerScore },
    { id: chat.avatarId, name: chat.title, label: chat.title, score: peerScore, isWinner: peerScore > ownScore }
  ]
  return (
    <View style={styles.list}>
      {players.map(({ id, name, label, score, isWinner }) => {
        const scoreText = score === undefined ? 'Not played' : formatScore(mode, score)
        return (
          <View key={id} accessible role='group' aria-label={`${label}: ${scoreText}${isWinner ? ', winner' : ''}`} style={styles.row}>
            <Avatar id={id} name={name} size={30} />
            <Text numberOfLines={1} style={styles.name}>{label}</Text>
            {isWinner && <Icon name='trophy' size={18} color='warning' />}
            <Text variant={score === undefined ? 'secondary' : 'bodyStrong'}>{scoreText}</Text>
          </View>
        )
      })}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 }
})
