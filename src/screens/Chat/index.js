import { useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'
import { ChatAvatar } from '../../components/chat/ChatAvatar.js'
import { NoAccess } from '../../components/sharing/NoAccess.js'
import { Header, QueryBoundary, Screen, Text } from '../../components/ui/index.js'
import { useChat } from '../../hooks/useChats.js'
import { useStyles } from '../../theme/index.js'
import { ChatMenuButton } from './components/ChatMenuButton.js'
import { ChatRequest } from './components/ChatRequest.js'
import { Conversation } from './components/Conversation.js'

export default function Chat () {
  const { id } = useLocalSearchParams()
  const styles = useStyles(createStyles)
  const query = useChat(id)
  const chat = query.data

  const header = (
    <Header hasSyncBanner={false} trailing={chat && !chat.isRequest && <ChatMenuButton chat={chat} />}>
      {chat && (
        <View style={styles.title}>
          <ChatAvatar chat={chat} size={36} />
          <Text role='heading' variant='heading' numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.titleText}>{chat.title}</Text>
        </View>
      )}
    </Header>
  )

  function renderChat () {
    if (!chat) return <NoAccess />
    return chat.isRequest ? <ChatRequest chat={chat} /> : <Conversation key={chat.id} chat={chat} />
  }

  return <Screen header={header}><QueryBoundary query={query}>{renderChat}</QueryBoundary></Screen>
}

const createStyles = ({ spacing }) => ({
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleText: { flexShrink: 1 }
})
