import { FlashList } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { useLibraryPages } from '../../hooks/index.js'
import { POST_TOPICS } from '../../hooks/useCollections.js'
import { useStyles } from '../../theme/index.js'
import { Card, QueryBoundary, Text, Touchable, formatCount } from '../ui/index.js'
import { CommentBubble } from './CommentBubble.js'
import { PostContent } from './PostContent.js'

const PREVIEW_COMMENT_COUNT = 2
const PAGE_POST_COUNT = 20

function PostCard ({ post }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const unreadMark = post.isUnread && <View style={styles.unreadMark}><Text variant='caption' color='onPrimary'>New</Text></View>
  const linkText = post.comments.length > PREVIEW_COMMENT_COUNT ? `See all ${formatCount(post.comments.length, 'comment')}` : 'Add a comment'
  return (
    <Card style={styles.card}>
      <PostContent post={post} maxLineCount={8} trailing={unreadMark} />
      <Touchable onPress={() => router.push(`/post/${post.id}`)} style={styles.comments}>
        {post.comments.slice(0, PREVIEW_COMMENT_COUNT).map((comment) => <CommentBubble key={comment.id} comment={comment} maxLineCount={3} />)}
        <Text variant='labelStrong' color='primary' style={styles.link}>{linkText}</Text>
      </Touchable>
    </Card>
  )
}

/** The posts of one collection, or of all. `header` scrolls with them, and `emptyState` follows it when there are none. */
export function PostFeed ({ collectionId, header, emptyState, bottomInset }) {
  const query = useLibraryPages({
    key: ['posts', collectionId],
    topics: POST_TOPICS,
    pageSize: PAGE_POST_COUNT,
    load: ({ threads }, page) => threads.listPosts({ collectionId, ...page })
  })
  return (
    <FlashList
      data={query.data ?? []}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} />}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryBoundary query={query}>{() => emptyState}</QueryBoundary>}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  )
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.md, paddingBottom: spacing.xs },
  unreadMark: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.round, backgroundColor: colors.primary },
  comments: { minHeight: sizes.touchTarget, gap: spacing.sm, paddingTop: spacing.md },
  link: { paddingTop: spacing.xs, paddingBottom: spacing.md }
})
