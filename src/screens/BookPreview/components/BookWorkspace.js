import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button, Header, IconButton, ProgressBar, Screen } from '../../../components/ui/index.js'
import { getDefaultOptions, normalizeOptions } from '../../../domain/books/bookOptions.js'
import { layoutBook } from '../../../domain/books/layoutBook.js'
import { useStyles } from '../../../theme/index.js'
import { ExportSheet } from './ExportSheet.js'
import { OptionsSheet } from './OptionsSheet.js'
import { PagePager } from './PagePager.js'
import { ShareBookSheet } from './ShareBookSheet.js'
import { useBookActions } from './useBookActions.js'

export function BookWorkspace ({ source }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const [openSheetName, setOpenSheetName] = useState(null)
  // The book is laid out again when the options sheet closes, not at each keystroke.
  const [draftOptions, setDraftOptions] = useState(() => getDefaultOptions(source))
  const [options, setOptions] = useState(draftOptions)
  const book = useMemo(() => layoutBook(source, normalizeOptions(source, options)), [source, options])
  const { progress, exportVolume, printVolume, shareBook } = useBookActions(source, book)

  const closeSheet = () => setOpenSheetName(null)
  const closeSheetBefore = (action) => (parameter) => {
    closeSheet()
    return action(parameter)
  }

  return (
    <Screen header={<Header title={book.kindLabel} trailing={<IconButton icon='options-outline' label='Book options' onPress={() => setOpenSheetName('options')} />} />}>
      <PagePager book={book} />
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {progress === null
          ? (
            <>
              <Button variant='secondary' label='Share link' onPress={() => setOpenSheetName('share')} style={styles.action} />
              <Button label='Export PDF' onPress={() => setOpenSheetName('export')} style={styles.action} />
            </>
            )
          : <ProgressBar progress={progress} label='Making your book' detail={`${Math.round(progress * 100)}%`} style={styles.action} />}
      </View>
      <OptionsSheet isOpen={openSheetName === 'options'} source={source} options={draftOptions} onChange={setDraftOptions} onClose={closeSheetBefore(() => setOptions(draftOptions))} />
      <ExportSheet isOpen={openSheetName === 'export'} book={book} onExport={closeSheetBefore(exportVolume)} onPrint={closeSheetBefore(printVolume)} onClose={closeSheet} />
      <ShareBookSheet isOpen={openSheetName === 'share'} title={book.options.title} onShare={closeSheetBefore(shareBook)} onClose={closeSheet} />
    </Screen>
  )
}

const createStyles = ({ sizes, spacing }) => ({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.control + 2 * spacing.gutter, padding: spacing.gutter },
  action: { flex: 1 }
})
