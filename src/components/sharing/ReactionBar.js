import { View } from 'react-native'
import { useAction, useAdapters, useLibrary } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'
import { Text, Touchable } from '../ui/index.js'

const REACTION_NAMES = { '❤️': 'Love', '😂': 'Funny', '😢': 'Sad', '🙏': 'Thank you' }

export function ReactionBar ({ post }) {
  const styles = useStyles(createStyles)
  const { haptics } = useAdapters()
  const { threads } = useLibrary()
  const toggleReaction = useAction(({ emoji, isOwn }) => {
    haptics.signalSelection()
    return threads.setReaction(post, isOwn ? null : emoji)
  })
  return (
    <View style={styles.bar}>
      {post.reactions.map((reaction) => {
        const { emoji, names, isOwn } = reaction
        return (
          <Touchable key={emoji} role='checkbox' aria-checked={isOwn} aria-label={[REACTION_NAMES[emoji], ...names].join(', ')} onPress={() => toggleReaction.run(reaction)} style={styles.target}>
            <View style={[styles.pill, isOwn && styles.ownPill]}>
              <Text variant='label' color={isOwn ? 'primary' : 'textPrimary'}>{emoji}{names.length > 0 && ` ${names.length}`}</Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -spacing.xs },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pill: { alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: 6, borderWidth: 1, borderRadius: radii.round, borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  ownPill: { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
})
