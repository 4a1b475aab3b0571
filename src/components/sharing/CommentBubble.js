import { View } from 'react-native'
import { getFirstName } from '../../domain/personRules.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { PersonAvatar } from '../people/PersonAvatar.js'
import { Text } from '../ui/index.js'

const MAX_INDENT_DEPTH = 2

/** A comment, indented by its depth. `children` go under the bubble. */
export function CommentBubble ({ comment, maxLineCount, children }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.comment, { marginLeft: Math.min(comment.depth, MAX_INDENT_DEPTH) * spacing.xxl }]}>
      <PersonAvatar person={comment.author} size={comment.depth > 0 ? 28 : 32} />
      <View style={styles.column}>
        <View style={styles.bubble}>
          <Text variant='labelStrong'>{getFirstName(comment.author.name)}</Text>
          <Text variant='secondary' color='textPrimary' numberOfLines={maxLineCount}>{comment.body}</Text>
        </View>
        {children}
      </View>
    </View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  comment: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, alignItems: 'flex-start' },
  bubble: { maxWidth: '100%', gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.thumbnail + 2, backgroundColor: colors.surfaceMuted }
})
