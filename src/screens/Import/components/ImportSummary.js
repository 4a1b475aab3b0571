import { View } from 'react-native'
import { SectionedList } from '../../../components/SectionedList.js'
import { Button, IconDisc, Text, formatCount } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'
import { ImportFooter } from './ImportFooter.js'
import { ReportRow, createReportItems, getReportSectionTitle } from './ReportRow.js'

function getSummaryText ({ addedCount, matchedCount, isCancelled }) {
  return [
    addedCount > 0 ? `${formatCount(addedCount, 'person', 'people')} added.` : 'Nobody new was added.',
    matchedCount > 0 && `${formatCount(matchedCount, 'person was', 'people were')} already in Kinleaf.`,
    isCancelled && 'Import again to add the rest. Nobody will be added twice.'
  ].filter(Boolean).join(' ')
}

/** @param {{ result: import('../../../services/imports/saveImport.js').ImportResult, onOpenTree: (() => void) | null, onDone: () => void }} props */
export function ImportSummary ({ result, onOpenTree, onDone }) {
  const styles = useStyles(createStyles)
  const heading = (
    <View style={styles.heading}>
      <IconDisc icon={result.isCancelled ? 'pause' : 'checkmark'} tone={result.isCancelled ? 'warning' : 'secondary'} size={120} style={styles.disc} />
      <Text role='heading' variant='title' align='center'>{result.isCancelled ? 'Import stopped' : 'Import finished'}</Text>
      <Text color='textSecondary' align='center'>{getSummaryText(result)}</Text>
    </View>
  )
  return (
    <>
      <SectionedList
        ListHeaderComponent={heading}
        items={createReportItems(result.warnings)}
        getSectionTitle={getReportSectionTitle}
        renderItem={(item) => <ReportRow warning={item} />}
      />
      <ImportFooter>
        {onOpenTree && <Button label='Open the tree' onPress={onOpenTree} />}
        <Button label='Done' variant={onOpenTree ? 'secondary' : 'primary'} onPress={onDone} />
      </ImportFooter>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl, paddingTop: spacing.xxl * 3 },
  disc: { marginBottom: spacing.lg }
})
