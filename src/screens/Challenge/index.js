import { useLocalSearchParams, useRouter } from 'expo-router'
import { useState } from 'react'
import { GameBoard } from '../../components/game/GameBoard.js'
import { GameResults } from '../../components/game/GameResults.js'
import { ScoreList } from '../../components/game/ScoreList.js'
import { MODE_STYLES } from '../../components/game/modes.js'
import { NoAccess } from '../../components/sharing/NoAccess.js'
import { Card, EmptyState, Header, QueryBoundary, Screen } from '../../components/ui/index.js'
import { getMessagePreview } from '../../domain/chat/chatText.js'
import { useAction, useLibrary, useLibraryQuery } from '../../hooks/index.js'
import { CHAT_TOPICS, useChallengeScores, useIsConnected } from '../../hooks/useChats.js'

async function loadChallenge ({ chats, records }, gameId) {
  const message = await records.get('message', gameId)
  const chat = message?.challenge && await chats.getChat(message.collectionId)
  return chat ? { message, chat } : null
}

function getOutcomeMessage (ownScore, peerScore, peerName) {
  if (peerScore === undefined) return `Now it’s up to ${peerName}.`
  if (ownScore === peerScore) return 'It’s a draw.'
  return ownScore > peerScore ? 'You win!' : `${peerName} wins this one.`
}

export default function Challenge () {
  const { id } = useLocalSearchParams()
  const query = useLibraryQuery({ key: ['challenge', id], topics: CHAT_TOPICS, load: (library) => loadChallenge(library, id) })
  const scoresQuery = useChallengeScores(id)
  const renderChallenge = (challenge) => <QueryBoundary query={scoresQuery}>{(scores) => <ChallengeContent {...challenge} scores={scores} />}</QueryBoundary>
  return (
    <Screen header={<Header title='Challenge' leading='close' hasSyncBanner={false} />}>
      <QueryBoundary query={query}>{(challenge) => challenge ? renderChallenge(challenge) : <NoAccess />}</QueryBoundary>
    </Screen>
  )
}

function ChallengeContent ({ message, chat, scores }) {
  const router = useRouter()
  const { game, userId } = useLibrary()
  const isConnected = useIsConnected()
  const [isPlaying, setIsPlaying] = useState(false)
  const [missedRounds, setMissedRounds] = useState([])
  const { mode } = message.challenge

  const startGame = useAction(async () => {
    await game.joinChallenge(message.id)
    setIsPlaying(true)
  })
  const finishGame = useAction(async (result) => {
    setMissedRounds(result.missedRounds)
    await game.recordScore(mode, result.score)
    await game.submitScore(message.id, result.score)
  })

  if (userId in scores) {
    const { [userId]: score, ...peerScores } = scores
    const outcome = getOutcomeMessage(score, Object.values(peerScores)[0], chat.title)
    return (
      <GameResults mode={mode} result={{ score, missedRounds }} message={outcome} action={{ label: 'Go to the chat', onPress: () => router.dismissTo(`/chat/${chat.id}`) }}>
        <Card><ScoreList chat={chat} mode={mode} scores={scores} /></Card>
      </GameResults>
    )
  }
  if (isPlaying) return <GameBoard game={message.challenge} onFinish={finishGame.run} />
  if (!isConnected) return <EmptyState icon='cloud-offline' tone='warning' title='Needs connection' message='The challenge will wait until you’re back online.' />
  const { icon, tone, description } = MODE_STYLES[mode]
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={getMessagePreview(message)}
      message={`${description} You and ${chat.title} get the same game, and one score each.`}
      action={{ label: 'Start', isLoading: startGame.isPending, onPress: startGame.run }}
    />
  )
}
