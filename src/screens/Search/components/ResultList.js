import { memo, useEffect, useMemo, useRef } from 'react'
import { FlatList } from 'react-native'
import { SectionHeader, Text } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'
import { KIND_LABELS } from '../filterLabels.js'
import { COVERED_LIST_PROPS } from './coveredListProps.js'
import { MemoryResult, PersonResult } from './ResultRows.js'

/** A first page with its headers, so that one render shows it. */
const INITIAL_ROW_COUNT = 14

/** Rows are keyed by position, so a keystroke updates their text and mounts nothing. */
const getItemKey = (item, index) => String(index)

function createItems ({ results, correction }) {
  return results.flatMap((result, index) => {
    const previousResult = results[index - 1]
    const item = { type: result.kind, result }
    if (previousResult?.kind === result.kind && previousResult.isApproximate === result.isApproximate) return item
    const label = KIND_LABELS[result.kind]
    return [{ type: 'header', title: result.isApproximate && !correction ? `${label} with a similar spelling` : label }, item]
  })
}

export const ResultList = memo(function ResultList ({ page, onEndReached, onOpenResult }) {
  const styles = useStyles(createStyles)
  const listRef = useRef(null)
  const isScrolledRef = useRef(false)
  const items = useMemo(() => createItems(page), [page])
  const { queryText, filters, correction } = page

  useEffect(() => {
    // A scroll command forces a layout, which most keystrokes can do without.
    if (isScrolledRef.current) listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [queryText, filters])

  function renderItem ({ item }) {
    if (item.type === 'header') return <SectionHeader title={item.title} style={styles.header} />
    const Result = item.type === 'person' ? PersonResult : MemoryResult
    return <Result result={item.result} recentText={correction ?? queryText} onOpen={onOpenResult} />
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      onEndReachedThreshold={0.1}
      onEndReached={onEndReached}
      onScroll={({ nativeEvent }) => { isScrolledRef.current = nativeEvent.contentOffset.y > 0 }}
      {...COVERED_LIST_PROPS}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
      ListHeaderComponent={correction && (
        <Text variant='secondary' style={styles.correction}>
          Showing results for <Text variant='labelStrong'>{correction}</Text>
        </Text>
      )}
    />
  )
})

const createStyles = ({ spacing }) => ({
  content: { paddingBottom: spacing.sm },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  correction: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md }
})
