import { View } from 'react-native'
import { Button, Chip, IconButton, TextField } from '../../../components/ui/index.js'
import { MAX_QUERY_LENGTH } from '../../../domain/limits.js'
import { useStyles } from '../../../theme/index.js'

const LABELS_BY_STATUS = { all: 'All', confirmed: 'Named', unnamed: 'Unnamed' }

/** `onSelect` starts selection mode, and is left out while that is on. */
export function LibraryFilters ({ filters, onChange, onSelect }) {
  const styles = useStyles(createStyles)
  const setQueryText = (queryText) => onChange({ ...filters, queryText })
  return (
    <View style={styles.filters}>
      <TextField
        label='Find a face by name'
        placeholder='Find a face by name'
        isLabelHidden
        variant='pill'
        icon='search'
        value={filters.queryText}
        onChangeText={setQueryText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        trailing={filters.queryText !== '' && <IconButton icon='close-circle' label='Clear' variant='plain' onPress={() => setQueryText('')} />}
      />
      <View style={styles.chips}>
        {Object.entries(LABELS_BY_STATUS).map(([status, label]) => (
          <Chip key={status} label={label} isSelected={status === filters.status} onPress={() => onChange({ ...filters, status })} />
        ))}
        {onSelect && <Button variant='text' isCompact label='Select' onPress={onSelect} style={styles.select} />}
      </View>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  select: { marginLeft: 'auto', paddingHorizontal: spacing.xs }
})
