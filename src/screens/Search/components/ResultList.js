import { FlashList } from '@shopify/flash-list'
import { memo, useEffect, useMemo, useRef } from 'react'
import { SectionHeader, Text } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'
import { KIND_LABELS } from '../filterLabels.js'
import { MemoryResult, PersonResult } from './ResultRows.js'

/** FlashList would keep the old first row in view, although the rows of a new query are unrelated to it. */
const NO_POSITION_MAINTENANCE = { disabled: true }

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
  const items = useMemo(() => createItems(page), [page])
  const { queryText, filters, correction } = page

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [queryText, filters])

  function renderItem ({ item }) {
    if (item.type === 'header') return <SectionHeader title={item.title} style={styles.header} />
    const Result = item.type === 'person' ? PersonResult : MemoryResult
    return <Result result={item.result} onPress={() => onOpenResult(item.result, correction ?? queryText)} />
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      onEndReached={onEndReached}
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
