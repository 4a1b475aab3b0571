import { useRef, useState } from 'react'
import { FlatList, View } from 'react-native'
import { Composer } from '../../../components/Composer.js'
import { CommentBubble } from '../../../components/sharing/CommentBubble.js'
import { PostContent } from '../../../components/sharing/PostContent.js'
import { Chip, Text, Touchable } from '../../../components/ui/index.js'
import { getFirstName } from '../../../domain/personRules.js'
import { formatTimeAgo } from '../../../domain/sharing/sharingText.js'
import { useAction, useDiscardGuard, useLibrary } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { EntryMenuButton } from './EntryMenuButton.js'

/** A post with its comments, over the field that adds, answers or edits one. */
export function Conversation ({ post }) {
  const styles = useStyles(createStyles)
  const { threads } = useLibrary()
  const inputRef = useRef(null)
  const [text, setText] = useState('')
  // `{ replyTo }` or `{ entity, editedId }`. null adds a comment to the post.
  const [target, setTarget] = useState(null)
  useDiscardGuard(text.trim() !== '')

  function startWriting (newTarget, initialText = text) {
    setTarget(newTarget)
    setText(initialText)
    inputRef.current?.focus()
  }

  function clearTarget () {
    if (target.editedId) setText('')
    setTarget(null)
  }

  const sendText = useAction(async () => {
    const body = text.trim()
    await (target?.editedId ? threads.editBody(target.entity, target.editedId, body) : threads.addComment(post, { body, parentCommentId: target?.replyTo.id }))
    setText('')
    setTarget(null)
  })

  const renderMenuButton = (entity, entry) => <EntryMenuButton entity={entity} entry={entry} onEdit={() => startWriting({ entity, editedId: entry.id }, entry.body)} />

  const renderComment = ({ item: comment }) => (
    <CommentBubble comment={comment}>
      <View style={styles.commentActions}>
        <Text variant='caption'>{formatTimeAgo(comment.createdAt)}</Text>
        <Touchable aria-label={`Reply to ${comment.author.name}`} onPress={() => startWriting({ replyTo: comment })} style={styles.replyButton}>
          <Text variant='labelStrong' color='primary'>Reply</Text>
        </Touchable>
        {renderMenuButton('comment', comment)}
      </View>
    </CommentBubble>
  )

  const givenReactions = post.reactions.filter(({ names }) => names.length > 0)
  const header = (
    <View style={styles.post}>
      <PostContent post={post} trailing={renderMenuButton('post', post)} />
      {givenReactions.length > 0 && <Text variant='secondary'>{givenReactions.map(({ emoji, names }) => `${emoji} ${names.map(getFirstName).join(', ')}`).join('    ')}</Text>}
    </View>
  )

  const targetLabel = target?.replyTo ? `Replying to ${getFirstName(target.replyTo.author.name)}` : `Editing your ${target?.entity}`
  const accessory = target && <Chip label={targetLabel} trailingIcon='close' aria-label={`Stop: ${targetLabel}`} onPress={clearTarget} style={styles.targetChip} />

  return (
    <Composer label='Add a comment' inputRef={inputRef} value={text} onChange={setText} onSend={sendText.run} accessory={accessory}>
      <FlatList data={post.comments} renderItem={renderComment} ListHeaderComponent={header} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.list} />
    </Composer>
  )
}

const createStyles = ({ colors, sizes, spacing }) => ({
  list: { padding: spacing.gutter, paddingTop: spacing.sm },
  post: { gap: spacing.md, marginBottom: spacing.lg, paddingBottom: spacing.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
  commentActions: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs, paddingLeft: spacing.md },
  replyButton: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  targetChip: { alignSelf: 'flex-start' }
})
