import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { formatDate } from '../../domain/dates/formatDate.js'
import { joinDetails } from '../../domain/personText.js'
import { useStyles } from '../../theme/index.js'
import { MemoryCard } from '../memories/MemoryCard.js'
import { Text, Touchable } from '../ui/index.js'

const DOT_SIZE = 10

/** @param {{ entry: import('../../domain/timeline.js').TimelineEntry }} props */
export function TimelineRow ({ entry }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const LifeEvent = entry.personId ? Touchable : View
  return (
    <View style={styles.row}>
      <Text variant={entry.yearLabel?.length > 4 ? 'caption' : 'nameSmall'} maxFontSizeMultiplier={1.1} style={styles.year}>{entry.yearLabel}</Text>
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={[styles.dot, !entry.yearLabel && styles.minorDot]} />
      </View>
      <View style={styles.content}>
        {entry.memory
          ? <MemoryCard memory={entry.memory} detail={entry.detail} onPress={() => router.push(`/memory/${entry.memory.id}`)} />
          : (
            <LifeEvent onPress={entry.personId && (() => router.push(`/person/${entry.personId}`))}>
              <Text variant='bodyStrong'>{entry.title}</Text>
              <Text variant='secondary'>{joinDetails([formatDate(entry.date, { includeYear: false }), entry.place, entry.detail])}</Text>
            </LifeEvent>
            )}
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
  year: { width: 50, paddingTop: 1 },
  rail: { width: DOT_SIZE, alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginTop: 6, borderRadius: DOT_SIZE / 2, backgroundColor: colors.primary },
  minorDot: { backgroundColor: colors.connector },
  content: { flex: 1, paddingLeft: spacing.md, paddingBottom: spacing.lg }
})
