import { useEffect, useState } from 'react'
import { FlatList, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Banner, EmptyState, QueryBoundary, getErrorMessage } from '../../../components/ui/index.js'
import { markMessageRuns } from '../../../domain/chat/chatText.js'
import { useLibrary, useLibraryQuery } from '../../../hooks/index.js'
import { CHAT_TOPICS } from '../../../hooks/useChats.js'
import { useStyles } from '../../../theme/index.js'
import { ChatComposer } from './ChatComposer.js'
import { MessageRow } from './MessageRow.js'

const PAGE_SIZE = 40

export function Conversation ({ chat }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { chats } = useLibrary()
  // A growing limit, because each new message would shift the offsets of separate pages.
  const [limit, setLimit] = useState(PAGE_SIZE)
  const query = useLibraryQuery({ key: ['messages', chat.id, limit], topics: [...CHAT_TOPICS, 'media'], keepPrevious: true, load: ({ messages }) => messages.listMessages(chat.id, { limit }) })

  useEffect(() => {
    // If this fails the chat stays marked as unread, which is all that it affects.
    if (chat.unreadCount > 0) Promise.allSettled([chats.markAsRead(chat)])
  }, [chat, chats])

  const renderMessages = (messages) => messages.length === 0
    ? <EmptyState icon='lock-closed' tone='secondary' title='Say hello' message='Only the people in this chat can read it. Kinleaf can’t.' />
    : (
      <FlatList
        inverted
        data={markMessageRuns(messages)}
        renderItem={({ item }) => <MessageRow chat={chat} message={item} />}
        onEndReached={() => messages.length >= limit && setLimit(limit + PAGE_SIZE)}
        keyboardDismissMode='interactive'
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.list}
      />
      )
  const history = <QueryBoundary query={query}>{renderMessages}</QueryBoundary>

  if (!chat.isReadOnly && !chat.problem) return <ChatComposer chat={chat}>{history}</ChatComposer>
  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      <View style={styles.fill}>{history}</View>
      <Banner icon='lock-closed-outline' message={getErrorMessage({ code: chat.problem ?? 'chat_read_only' })} style={styles.notice} />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  fill: { flex: 1 },
  list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  notice: { margin: spacing.gutter }
})
