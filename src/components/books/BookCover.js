import { View } from 'react-native'
import { COVER_STYLES } from '../../domain/books/bookDesign.js'
import { getKindLabel } from '../../domain/books/layoutBook.js'
import { useStyles } from '../../theme/index.js'
import { Icon, Text } from '../ui/index.js'

/** A drawing of a closed book. It is decorative: show or announce the title beside it. */
export function BookCover ({ title, sourceType, coverStyle, width, titleVariant = 'name' }) {
  const styles = useStyles(createStyles)
  const { background, text } = COVER_STYLES[coverStyle]
  return (
    <View aria-hidden style={[styles.cover, { width, backgroundColor: background }]}>
      <View style={styles.spine} />
      <View style={[styles.frame, { borderColor: text }]}>
        <Icon name='leaf-outline' size={22} style={{ color: text }} />
        <Text variant={titleVariant} align='center' numberOfLines={3} allowFontScaling={false} style={{ color: text }}>{title}</Text>
        <Text variant='caption' align='center' allowFontScaling={false} style={{ color: text }}>{getKindLabel(sourceType)}</Text>
      </View>
    </View>
  )
}

const createStyles = ({ colors, shadows, spacing }) => ({
  cover: { aspectRatio: 0.74, flexDirection: 'row', borderRadius: spacing.xs, borderTopRightRadius: spacing.md, borderBottomRightRadius: spacing.md, boxShadow: shadows.floating },
  spine: { width: spacing.sm, borderTopLeftRadius: spacing.xs, borderBottomLeftRadius: spacing.xs, backgroundColor: colors.photoScrim, opacity: 0.2 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, margin: spacing.sm, padding: spacing.sm, borderWidth: 1 }
})
