import { useLocalSearchParams, useRouter } from 'expo-router'
import { useRef, useState } from 'react'
import { View } from 'react-native'
import { ConnectionBanner } from '../../components/chat/ConnectionBanner.js'
import { ContactPicker } from '../../components/chat/ContactPicker.js'
import { RoundPicture } from '../../components/game/RoundPicture.js'
import { useNewGame } from '../../components/game/useNewGame.js'
import { Button, FormScreen, Header, QueryBoundary, SectionHeader, SegmentedControl, Text } from '../../components/ui/index.js'
import { MODE_NAMES } from '../../domain/game/rules.js'
import { useAction, useLibrary } from '../../hooks/index.js'
import { useIsConnected } from '../../hooks/useChats.js'
import { useStyles } from '../../theme/index.js'

const MODE_OPTIONS = Object.entries(MODE_NAMES).map(([value, label]) => ({ value, label }))

/** Shows all that a friend will receive. The names are in alphabetical order, so that the host does not learn the answers. */
function RoundsPreview ({ rounds }) {
  const styles = useStyles(createStyles)
  const names = [...new Set(rounds.flatMap(({ name, choices }) => [name, ...choices]))].sort((first, second) => first.localeCompare(second))
  return (
    <View style={styles.preview}>
      <View style={styles.pictures}>{rounds.map((round, index) => <RoundPicture key={index} round={round} size={rounds.length === 1 ? 140 : 58} />)}</View>
      <Text variant='label'>{names.join(', ')}</Text>
      <Text variant='secondary'>Your friend gets these small pictures and names, not your full photos. Only the two of you can see them.</Text>
    </View>
  )
}

export default function NewChallenge () {
  const router = useRouter()
  const { chatId: givenChatId } = useLocalSearchParams()
  const { chats, game } = useLibrary()
  const isConnected = useIsConnected()
  const [mode, setMode] = useState('match')
  const [email, setEmail] = useState(null)
  const { query, changeSeed } = useNewGame(mode)
  const attemptRef = useRef(null)

  const sendChallenge = useAction(async () => {
    const chatId = givenChatId ?? await chats.openDirectChat(email)
    // Trying again sends the same message, so a lost acknowledgement does not duplicate the challenge.
    if (attemptRef.current?.chatId !== chatId || attemptRef.current.game !== query.data) {
      attemptRef.current = { chatId, game: query.data, send: game.prepareChallenge(chatId, query.data) }
    }
    router.replace(`/challenge/${await attemptRef.current.send()}`)
  })

  const canSend = isConnected && query.data !== undefined && Boolean(givenChatId ?? email)
  const footer = <Button label='Send challenge' isDisabled={!canSend} isLoading={sendChallenge.isPending} onPress={sendChallenge.run} />
  return (
    <FormScreen header={<Header title='Challenge a friend' leading='close' hasSyncBanner={false} />} footer={footer}>
      <ConnectionBanner />
      <SegmentedControl label='Game' options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <View>
        <SectionHeader title='What will be sent' action={{ label: 'Other faces', onPress: changeSeed }} />
        <QueryBoundary query={query}>{({ rounds }) => <RoundsPreview rounds={rounds} />}</QueryBoundary>
        {query.error?.code === 'too_few_faces' && <Button variant='secondary' label='Import photos' onPress={() => router.push('/faces/import')} />}
      </View>
      {!givenChatId && <ContactPicker selectedEmails={email ? [email] : []} onToggle={setEmail} />}
    </FormScreen>
  )
}

const createStyles = ({ spacing }) => ({
  preview: { gap: spacing.sm },
  pictures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm }
})
