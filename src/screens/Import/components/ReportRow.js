import { View } from 'react-native'
import { Icon, Text } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

/** In the order of the report. */
const SECTIONS_BY_CODE = {
  file_truncated: { title: 'Incomplete file', icon: 'alert-circle-outline' },
  links_missing: { title: 'No links found', icon: 'git-branch-outline' },
  link_refused: { title: 'Links left out', icon: 'git-branch-outline' },
  details_omitted: { title: 'Details left out', icon: 'document-text-outline' },
  photo_omitted: { title: 'Photos left out', icon: 'image-outline' },
  text_shortened: { title: 'Text shortened', icon: 'cut-outline' },
  date_unusable: { title: 'Dates left out', icon: 'calendar-clear-outline' },
  date_simplified: { title: 'Dates simplified', icon: 'calendar-clear-outline' }
}

export const getReportSectionTitle = (warning) => SECTIONS_BY_CODE[warning.code].title

/** Returns `warnings` grouped by code, with list ids. */
export function createReportItems (warnings) {
  return Object.keys(SECTIONS_BY_CODE)
    .flatMap((code) => warnings.filter((warning) => warning.code === code))
    .map((warning, index) => ({ ...warning, id: `warning:${index}` }))
}

export function ReportRow ({ warning }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.row}>
      <Icon name={SECTIONS_BY_CODE[warning.code].icon} size={18} color='warning' />
      <Text variant='secondary' color='textPrimary' style={styles.message}>{warning.message}</Text>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  message: { flex: 1 }
})
