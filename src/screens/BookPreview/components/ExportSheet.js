import { View } from 'react-native'
import { formatCount } from '../../../components/formatCount.js'
import { Button, Sheet, Text } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

export function ExportSheet ({ isOpen, book, onExport, onPrint, onClose }) {
  const styles = useStyles(createStyles)
  const hasVolumes = book.volumes.length > 1
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title='Export PDF'>
      <Text color='textSecondary'>
        {hasVolumes ? `This book is large, so it comes in ${book.volumes.length} volumes.` : `${formatCount(book.pages.length, 'page')}, ready to print.`} Anyone you give the file to can read it.
      </Text>
      {book.volumes.map((pages, index) => (
        <View key={pages[0].number} style={styles.volume}>
          {hasVolumes && <Text variant='labelStrong'>{`Volume ${index + 1} · pages ${pages[0].number}–${pages.at(-1).number}`}</Text>}
          <View style={styles.buttons}>
            <Button variant='secondary' label='Print' onPress={() => onPrint(index)} style={styles.button} />
            <Button label='Save or send' onPress={() => onExport(index)} style={styles.button} />
          </View>
        </View>
      ))}
    </Sheet>
  )
}

const createStyles = ({ spacing }) => ({
  volume: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 }
})
