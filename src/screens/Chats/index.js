import { useRouter } from 'expo-router'
import { FlatList } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ConnectionBanner } from '../../components/chat/ConnectionBanner.js'
import { EmptyState, Header, IconButton, QueryBoundary, Screen } from '../../components/ui/index.js'
import { useChats } from '../../hooks/useChats.js'
import { useTheme } from '../../theme/index.js'
import { ChatRow } from './components/ChatRow.js'

export default function Chats () {
  const router = useRouter()
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const query = useChats()
  const startChat = () => router.push('/chat/new')

  const renderChats = (chats) => chats.length === 0
    ? <EmptyState icon='chatbubble-ellipses' title='No chats yet' message='Write to one relative or to the whole family. Only the people in a chat can read it.' action={{ label: 'Start a chat', onPress: startChat }} />
    : <FlatList data={chats} renderItem={({ item }) => <ChatRow chat={item} />} contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }} />

  return (
    <Screen header={<Header title='Chats' leading='menu' hasSyncBanner={false} trailing={<IconButton icon='create-outline' label='New chat' onPress={startChat} />} />}>
      <ConnectionBanner style={{ marginHorizontal: spacing.gutter }} />
      <QueryBoundary query={query}>{renderChats}</QueryBoundary>
    </Screen>
  )
}
