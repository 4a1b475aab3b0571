import { Avatar, IconDisc } from '../ui/index.js'

export function ChatAvatar ({ chat, size }) {
  return chat.isDirect ? <Avatar id={chat.avatarId} name={chat.title} size={size} /> : <IconDisc icon='people' tone='secondary' size={size} />
}
