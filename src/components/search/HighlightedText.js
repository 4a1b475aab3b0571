import { Text as NativeText } from 'react-native'
import { useStyles } from '../../theme/index.js'

/**
 * Renders `text` with `ranges` marked. Put it inside a Text, whose font it takes.
 * @param {import('../../search/results/highlights.js').HighlightedText} props
 */
export function HighlightedText ({ text, ranges }) {
  const styles = useStyles(createStyles)
  return [
    ...ranges.flatMap(({ start, end }, index) => [
      text.slice(ranges[index - 1]?.end ?? 0, start),
      <NativeText key={index} testID='highlight' style={styles.highlight}>{text.slice(start, end)}</NativeText>
    ]),
    text.slice(ranges.at(-1)?.end ?? 0)
  ]
}

const createStyles = ({ colors, spacing }) => ({
  highlight: { color: colors.textPrimary, backgroundColor: colors.highlight, borderRadius: spacing.xs }
})
