import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { ScoreList } from '../../../components/game/ScoreList.js'
import { MODE_STYLES } from '../../../components/game/modes.js'
import { Button, Card, IconDisc, Text } from '../../../components/ui/index.js'
import { getMessagePreview } from '../../../domain/chat/chatText.js'
import { useLibrary } from '../../../hooks/index.js'
import { useChallengeScores } from '../../../hooks/useChats.js'
import { useStyles } from '../../../theme/index.js'

export function ChallengeCard ({ chat, message, style }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const { userId } = useLibrary()
  const scores = useChallengeScores(message.id).data ?? {}
  const { mode } = message.challenge
  const hasPlayed = userId in scores
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.heading}>
        <IconDisc icon={MODE_STYLES[mode].icon} tone={MODE_STYLES[mode].tone} />
        <Text variant='name' style={styles.title}>{getMessagePreview(message)}</Text>
      </View>
      <ScoreList chat={chat} mode={mode} scores={scores} />
      <Button isCompact variant={hasPlayed ? 'secondary' : 'primary'} label={hasPlayed ? 'See results' : 'Play'} onPress={() => router.push(`/challenge/${message.id}`)} />
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 }
})
