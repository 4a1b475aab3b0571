import { memo, useState } from 'react'
import { PersonPickerSheet } from '../../../components/people/PersonPickerSheet.js'
import { Chip } from '../../../components/ui/index.js'
import { useOpenCollections } from '../../../hooks/useCollections.js'
import { useStyles } from '../../../theme/index.js'
import { KIND_LABELS, TYPE_FILTER_LABELS } from '../filterLabels.js'
import { useTags } from '../useSuggestions.js'
import { ChipRow } from '../../../components/ChipRow.js'
import { ChoiceSheet } from '../../../components/ChoiceSheet.js'
import { YearsSheet } from './YearsSheet.js'

const FILTER_CHIPS = [
  { name: 'years', label: 'Year', icon: 'calendar-outline' },
  { name: 'personId', label: 'Person', icon: 'person-outline' },
  { name: 'type', label: 'Type', icon: 'shapes-outline' },
  { name: 'tag', label: 'Tag', icon: 'pricetag-outline' },
  { name: 'collectionId', label: 'Collection', icon: 'folder-open-outline' }
]
const TYPE_CHOICES = Object.entries(TYPE_FILTER_LABELS).map(([value, label]) => ({ value, label }))

const appendCount = (label, count) => count === undefined ? label : `${label} ${count.toLocaleString()}`

const UnsetFilterChips = memo(function UnsetFilterChips ({ filterState: { labels, setFilter } }) {
  const tags = useTags()
  const collections = useOpenCollections()
  const choiceCountsByName = { tag: tags.length, collectionId: collections.length }
  const [openFilterName, setOpenFilterName] = useState(null)
  const closeSheet = () => setOpenFilterName(null)

  const getSheetProps = (name) => ({
    isOpen: openFilterName === name,
    onClose: closeSheet,
    onSelect (choice) {
      closeSheet()
      setFilter(name, choice)
    }
  })

  return (
    <>
      {FILTER_CHIPS.filter(({ name }) => !labels[name] && choiceCountsByName[name] !== 0).map(({ name, label, icon }) => (
        <Chip key={name} label={label} icon={icon} aria-label={`Filter by ${label.toLowerCase()}`} onPress={() => setOpenFilterName(name)} />
      ))}
      <YearsSheet {...getSheetProps('years')} />
      <PersonPickerSheet title='Memories with' canAddPerson={false} {...getSheetProps('personId')} />
      <ChoiceSheet title='Type of memory' choices={TYPE_CHOICES} {...getSheetProps('type')} />
      <ChoiceSheet title='Tag' choices={tags.map((tag) => ({ value: tag, label: tag }))} {...getSheetProps('tag')} />
      <ChoiceSheet title='Collection' choices={collections.map((collection) => ({ value: collection, label: collection.details.name }))} {...getSheetProps('collectionId')} />
    </>
  )
})

/** The filters that are set come first, so none of them narrows the results from beyond the screen's edge. */
export const FilterBar = memo(function FilterBar ({ counts, filterState }) {
  const styles = useStyles(createStyles)
  const { filters, labels, setFilter, removeFilter } = filterState
  const setChips = FILTER_CHIPS.filter(({ name }) => labels[name])
  return (
    <ChipRow key={setChips.length} style={styles.bar}>
      {setChips.map(({ name, icon }) => (
        <Chip key={name} isSelected label={labels[name]} icon={icon} trailingIcon='close' aria-label={`Remove filter ${labels[name]}`} onPress={() => removeFilter(name)} />
      ))}
      <Chip label={appendCount('All', counts && counts.person + counts.memory)} isSelected={!filters.kind} onPress={() => removeFilter('kind')} />
      {Object.entries(KIND_LABELS).map(([kind, label]) => (
        <Chip key={kind} label={appendCount(label, counts?.[kind])} isSelected={filters.kind === kind} onPress={() => setFilter('kind', kind)} />
      ))}
      <UnsetFilterChips filterState={filterState} />
    </ChipRow>
  )
})

const createStyles = ({ spacing }) => ({
  bar: { marginTop: spacing.sm }
})
