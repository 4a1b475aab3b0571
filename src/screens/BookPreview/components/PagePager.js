import { useRef, useState } from 'react'
import { FlatList, View, useWindowDimensions } from 'react-native'
import { IconButton, Text } from '../../../components/ui/index.js'
import { PAPER_SIZES } from '../../../domain/books/bookDesign.js'
import { useStyles, useTheme } from '../../../theme/index.js'
import { PageView } from './PageView.js'

/** Turns pages by a swipe or a button. Only the current page and its neighbours hold a web view. */
export function PagePager ({ book }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const listRef = useRef(null)
  const windowSize = useWindowDimensions()
  const [{ width, height }, setSize] = useState(windowSize)
  const [scrolledIndex, setScrolledIndex] = useState(0)
  const pageIndex = Math.min(scrolledIndex, book.pages.length - 1)
  const paper = PAPER_SIZES[book.options.paperSize]
  const scale = Math.min((width - 2 * spacing.lg) / paper.width, (height - 2 * spacing.xl) / paper.height)

  function showPage (index) {
    setScrolledIndex(index)
    listRef.current.scrollToOffset({ offset: index * width, animated: false })
  }

  const renderPage = ({ item, index }) => (
    <View aria-hidden={index !== pageIndex} style={[styles.slot, { width, height }]}>
      <View style={[styles.paper, { width: paper.width * scale, height: paper.height * scale }]}>
        {Math.abs(index - pageIndex) <= 1 && <PageView book={book} page={item} width={paper.width * scale} />}
      </View>
    </View>
  )

  return (
    <View style={styles.desk}>
      <View style={styles.pages} onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={book.pages}
          keyExtractor={(page) => String(page.number)}
          renderItem={renderPage}
          getItemLayout={(pages, index) => ({ index, length: width, offset: index * width })}
          onScroll={({ nativeEvent }) => setScrolledIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))}
        />
      </View>
      <View style={styles.controls}>
        <IconButton variant='plain' icon='chevron-back' label='Previous page' isDisabled={pageIndex === 0} onPress={() => showPage(pageIndex - 1)} />
        <Text variant='secondary' color='textSecondary' aria-live='polite'>{`Page ${pageIndex + 1} of ${book.pages.length}`}</Text>
        <IconButton variant='plain' icon='chevron-forward' label='Next page' isDisabled={pageIndex === book.pages.length - 1} onPress={() => showPage(pageIndex + 1)} />
      </View>
    </View>
  )
}

const createStyles = ({ colors, shadows, spacing }) => ({
  desk: { flex: 1, backgroundColor: colors.surfaceMuted },
  pages: { flex: 1, overflow: 'hidden' },
  slot: { alignItems: 'center', justifyContent: 'center' },
  paper: { overflow: 'hidden', borderRadius: spacing.xs, backgroundColor: colors.surface, boxShadow: shadows.floating },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xl, paddingBottom: spacing.sm }
})
