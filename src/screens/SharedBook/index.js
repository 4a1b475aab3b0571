import { useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'
import { BookCover } from '../../components/books/BookCover.js'
import { formatCount } from '../../components/formatCount.js'
import { CollectionChips } from '../../components/sharing/CollectionChips.js'
import { NoAccess } from '../../components/sharing/NoAccess.js'
import { useCopyLink } from '../../components/sharing/useCopyLink.js'
import { Banner, Button, Header, QueryBoundary, Screen, Text } from '../../components/ui/index.js'
import { formatByteCount } from '../../domain/mediaText.js'
import { joinDetails } from '../../domain/personText.js'
import { useAction, useConfirm, useGoBack, useLibrary, useLibraryQuery } from '../../hooks/index.js'
import { useStyles } from '../../theme/index.js'

const COVER_WIDTH = 220

export default function SharedBook () {
  const { id } = useLocalSearchParams()
  const query = useLibraryQuery({ key: ['sharedBook', id], topics: ['book', 'media', 'collection'], load: ({ books }) => books.getSharedBook(id) })
  return (
    <Screen isScrollable header={<Header title='Shared book' />}>
      <QueryBoundary query={query}>{(book) => book ? <BookDetails book={book} /> : <NoAccess />}</QueryBoundary>
    </Screen>
  )
}

function BookDetails ({ book }) {
  const styles = useStyles(createStyles)
  const { books } = useLibrary()
  const confirm = useConfirm()
  const copyLink = useCopyLink()
  const goBack = useGoBack()
  const byteCount = book.volumes.reduce((sum, volume) => sum + volume.files.content.byteCount, 0)

  const deleteBook = useAction(async () => {
    if (!await confirm({ title: 'Delete this book?', message: 'Its link stops working. Your people and memories stay.', confirmLabel: 'Delete', isDestructive: true })) return
    await books.deleteSharedBook(book.id)
    goBack()
  })

  return (
    <View style={styles.content}>
      <View style={styles.summary}>
        <BookCover title={book.title} sourceType={book.sourceType} coverStyle={book.coverStyle} width={COVER_WIDTH} titleVariant='title' />
        <Text role='heading' variant='title' align='center' style={styles.title}>{book.title}</Text>
        <Text color='textSecondary'>{joinDetails([formatCount(book.pageCount, 'page'), formatByteCount(byteCount)])}</Text>
        <View><CollectionChips collections={book.collections} /></View>
      </View>
      {book.volumes.length < book.pdfMediaIds.length && <Banner icon='cloud-download-outline' message='Part of this book hasn’t reached this phone yet.' />}
      {book.volumes.map((volume) => (
        <VolumeButton key={volume.id} volume={volume} label={book.pdfMediaIds.length > 1 ? `Open volume ${book.pdfMediaIds.indexOf(volume.id) + 1}` : 'Open PDF'} />
      ))}
      {book.collections.length > 0 && <Button variant='secondary' icon='link-outline' label='Copy link' onPress={() => copyLink.run(`/shared-book/${book.id}`)} />}
      {book.canDelete && <Button variant='destructiveText' label='Delete this book' onPress={() => deleteBook.run()} />}
    </View>
  )
}

function VolumeButton ({ volume, label }) {
  const { books } = useLibrary()
  const openVolume = useAction(() => books.openSharedVolume(volume))
  return <Button icon='book-outline' label={label} isLoading={openVolume.isPending} onPress={openVolume.run} />
}

const createStyles = ({ spacing }) => ({
  content: { flex: 1, gap: spacing.md },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  title: { marginTop: spacing.lg }
})
