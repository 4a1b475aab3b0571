import { EmptyState } from '../../../components/ui/index.js'
import { formatTypedName } from '../formatTypedName.js'

const MAX_OFFERED_NAME_LENGTH = 60

export function NoResults ({ queryText, filterState, onAddPerson }) {
  const [filterName, filterLabel] = Object.entries(filterState.labels).at(-1) ?? []
  const name = formatTypedName(queryText)
  const couldBeName = name !== '' && name.length <= MAX_OFFERED_NAME_LENGTH && !/[\d@]/.test(name)
  const [action, secondaryAction] = [
    filterName && { label: `Search without “${filterLabel}”`, onPress: () => filterState.removeFilter(filterName) },
    couldBeName && { label: `Add ${name} as a person`, onPress: () => onAddPerson(name) }
  ].filter(Boolean)

  return (
    <EmptyState
      icon='search-outline'
      title={queryText ? `Nothing for “${queryText}”` : 'Nothing here'}
      message={filterName ? 'A filter may be hiding what you’re looking for.' : 'Try fewer words, or just the start of a name.'}
      action={action}
      secondaryAction={secondaryAction}
    />
  )
}
