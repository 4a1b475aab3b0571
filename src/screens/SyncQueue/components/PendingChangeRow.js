import { StyleSheet } from 'react-native'
import { Icon, ListRow } from '../../../components/ui/index.js'
import { describeRecord } from '../entityDescriptions.js'

function getChangeKind ({ fields, version }) {
  if (fields === null) return 'Deleted'
  return version === null ? 'Added' : 'Edited'
}

export function PendingChangeRow ({ change, personNamesById }) {
  const { label, icon, title } = describeRecord(change, personNamesById)
  return (
    <ListRow
      icon={icon}
      title={title || label}
      subtitle={title ? `${label} · ${getChangeKind(change)}` : getChangeKind(change)}
      trailing={<Icon name='time-outline' size={18} color='textSecondary' />}
      style={styles.row}
    />
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 }
})
