import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { getFirstName } from '../../domain/personRules.js'
import { joinDetails } from '../../domain/personText.js'
import { formatTimeAgo } from '../../domain/sharing/sharingText.js'
import { useStyles } from '../../theme/index.js'
import { MediaMosaic } from '../media/MediaMosaic.js'
import { MemoryRow } from '../memories/MemoryRow.js'
import { PersonAvatar } from '../people/PersonAvatar.js'
import { PersonRow } from '../people/PersonRow.js'
import { Card, Text } from '../ui/index.js'
import { ReactionBar } from './ReactionBar.js'

/** A post's author, text, what it points to, and its reactions. @param {{ post: import('../../services/sharing/threadsService.js').Post }} props */
export function PostContent ({ post, maxLineCount, trailing }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.content}>
      <View style={styles.byline}>
        <PersonAvatar person={post.author} size={40} />
        <View style={styles.names}>
          <Text variant='bodyStrong' numberOfLines={1}>{getFirstName(post.author.name)}</Text>
          <Text variant='secondary' numberOfLines={1}>{joinDetails([post.collectionName, formatTimeAgo(post.createdAt)])}</Text>
        </View>
        {trailing}
      </View>
      {post.body !== '' && <Text numberOfLines={maxLineCount}>{post.body}</Text>}
      {post.media.length > 0 && <MediaMosaic mediaItems={post.media} />}
      {post.memory && <Card tone='muted' isPadded={false}><MemoryRow memory={post.memory} onPress={() => router.push(`/memory/${post.memory.id}`)} /></Card>}
      {post.person && <Card tone='muted' isPadded={false}><PersonRow person={post.person} onPress={() => router.push(`/person/${post.person.id}`)} /></Card>}
      <ReactionBar post={post} />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 }
})
