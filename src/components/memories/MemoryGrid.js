import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { getYear } from '../../domain/dates/calendarDate.js'
import { createMasonryBlocks } from '../../domain/masonry.js'
import { useStyles } from '../../theme/index.js'
import { SectionedList } from '../SectionedList.js'
import { MemoryTile, getTileHeight } from './MemoryTile.js'

const getYearTitle = (memory) => String(getYear(memory.date) ?? 'Undated')

/** A virtualised masonry grid of `memories`, which are sorted by date, under a heading for each year. Also takes the props of FlashList. */
export function MemoryGrid ({ memories, ...props }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()

  const renderBlock = ({ columns }) => (
    <View style={styles.block}>
      {columns.map((column) => (
        <View key={column[0].id} style={styles.column}>
          {column.map((memory) => <MemoryTile key={memory.id} memory={memory} isWide={columns.length === 1} onPress={() => router.push(`/memory/${memory.id}`)} />)}
        </View>
      ))}
    </View>
  )

  return (
    <SectionedList
      items={createMasonryBlocks(memories, { getSectionTitle: getYearTitle, getHeight: getTileHeight })}
      getSectionTitle={(block) => block.title}
      renderItem={renderBlock}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      {...props}
    />
  )
}

const createStyles = ({ spacing }) => ({
  block: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  column: { flex: 1, gap: spacing.sm }
})
