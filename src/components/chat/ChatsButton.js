import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { useUnreadCount } from '../../hooks/useChats.js'
import { IconButton } from '../ui/index.js'
import { UnreadBadge, formatUnreadLabel } from './UnreadBadge.js'

export function ChatsButton () {
  const router = useRouter()
  const unreadCount = useUnreadCount()
  return (
    <View>
      <IconButton icon='chatbubble-ellipses-outline' label={formatUnreadLabel('Open chats', unreadCount)} onPress={() => router.navigate('/chats')} />
      <UnreadBadge count={unreadCount} style={styles.badge} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4 }
})
