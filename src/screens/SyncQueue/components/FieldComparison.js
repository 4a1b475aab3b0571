import { useState } from 'react'
import { View } from 'react-native'
import { Button, Text } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

const EXCERPT_LENGTH = 160
const CONTEXT_LENGTH = 40

/** Two long stories often start alike, so the excerpts begin shortly before their first difference. */
function getExcerptStart (text, otherText) {
  let index = 0
  while (index < text.length && text[index] === otherText[index]) index++
  return index > CONTEXT_LENGTH ? text.lastIndexOf(' ', index - CONTEXT_LENGTH) + 1 : 0
}

function getExcerpt (text, start) {
  const end = start + EXCERPT_LENGTH
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`
}

/** One field's current value and other value, side by side. */
export function FieldComparison ({ label, currentValue, otherValue, isDeleted }) {
  const styles = useStyles(createStyles)
  const [isExpanded, setIsExpanded] = useState(false)
  const isLong = Math.max(currentValue.length, otherValue.length) > EXCERPT_LENGTH
  const excerptStart = getExcerptStart(currentValue, otherValue)

  const renderValue = (caption, value, style) => (
    <View style={[styles.value, style]}>
      <Text variant='caption'>{caption}</Text>
      <Text selectable variant='secondary' color={value ? 'textPrimary' : 'textSecondary'}>
        {(isLong && !isExpanded ? getExcerpt(value, excerptStart) : value) || 'Empty'}
      </Text>
    </View>
  )

  return (
    <View style={styles.field}>
      <Text variant='labelStrong'>{label}</Text>
      <View style={styles.values}>
        {!isDeleted && renderValue('Current', currentValue, styles.current)}
        {renderValue('Other version', otherValue, styles.other)}
      </View>
      {isLong && <Button variant='text' isCompact label={isExpanded ? 'Show less' : 'Show all'} onPress={() => setIsExpanded(!isExpanded)} />}
    </View>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  field: { gap: 6 },
  values: { flexDirection: 'row', gap: spacing.sm },
  value: { flex: 1, gap: 2, padding: spacing.md, borderRadius: radii.thumbnail },
  current: { backgroundColor: colors.surfaceMuted },
  other: { backgroundColor: colors.warningContainer }
})
