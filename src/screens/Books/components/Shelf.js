import { useRouter } from 'expo-router'
import { FlatList } from 'react-native'
import { BookCover } from '../../../components/books/BookCover.js'
import { SectionHeader, Text, Touchable } from '../../../components/ui/index.js'
import { getDefaultCoverStyle } from '../../../domain/books/bookOptions.js'
import { joinDetails } from '../../../domain/personText.js'
import { useStyles } from '../../../theme/index.js'

const COVER_WIDTH = 140

/** @param {{ title: string, books: { href: string, title: string, detail: string, sourceType: string, coverStyle?: string }[] }} props */
export function Shelf ({ title, books }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  if (books.length === 0) return null

  const renderBook = ({ item: book }) => (
    <Touchable aria-label={joinDetails([book.title, book.detail])} onPress={() => router.push(book.href)} style={styles.book}>
      <BookCover title={book.title} sourceType={book.sourceType} coverStyle={book.coverStyle ?? getDefaultCoverStyle(book.sourceType)} width={COVER_WIDTH} />
      <Text variant='secondary' color='textSecondary' numberOfLines={2}>{book.detail}</Text>
    </Touchable>
  )

  return (
    <>
      <SectionHeader title={title} style={styles.header} />
      <FlatList horizontal data={books} keyExtractor={(book) => book.href} renderItem={renderBook} showsHorizontalScrollIndicator={false} style={styles.list} contentContainerStyle={styles.books} />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  header: { paddingHorizontal: spacing.gutter },
  list: { flexGrow: 0 },
  books: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  book: { width: COVER_WIDTH, gap: spacing.md }
})
