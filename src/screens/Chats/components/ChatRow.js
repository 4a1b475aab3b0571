import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { ChatAvatar } from '../../../components/chat/ChatAvatar.js'
import { UnreadBadge, formatUnreadLabel } from '../../../components/chat/UnreadBadge.js'
import { Text, Touchable } from '../../../components/ui/index.js'
import { getMessagePreview } from '../../../domain/chat/chatText.js'
import { getFirstName } from '../../../domain/personRules.js'
import { formatTimeAgo } from '../../../domain/sharing/sharingText.js'
import { useLibrary } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'

function getPreviewText ({ isRequest, isDirect, lastMessage }, userId) {
  if (isRequest) return isDirect ? 'Wants to message you' : 'You’re invited to this group'
  if (!lastMessage) return 'No messages yet'
  const preview = getMessagePreview(lastMessage)
  if (lastMessage.ownerId === userId) return `You: ${preview}`
  return isDirect ? preview : `${getFirstName(lastMessage.authorName)}: ${preview}`
}

export function ChatRow ({ chat }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const previewText = getPreviewText(chat, useLibrary().userId)
  const timeText = formatTimeAgo(chat.activityAt)
  const isUnread = chat.unreadCount > 0
  return (
    <Touchable aria-label={`${formatUnreadLabel(chat.title, chat.unreadCount)}. ${previewText}. ${timeText}`} onPress={() => router.push(`/chat/${chat.id}`)} style={styles.row}>
      <ChatAvatar chat={chat} size={56} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant='name' numberOfLines={1} style={styles.fill}>{chat.title}</Text>
          <Text variant='caption' color={isUnread ? 'primary' : undefined}>{timeText}</Text>
        </View>
        <View style={styles.line}>
          <Text variant={isUnread ? 'label' : 'secondary'} numberOfLines={1} style={styles.fill}>{previewText}</Text>
          <UnreadBadge count={chat.unreadCount} />
        </View>
      </View>
    </Touchable>
  )
}

const createStyles = ({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.gutter },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.lg, paddingRight: spacing.gutter, borderBottomWidth: 1, borderBottomColor: colors.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 }
})
