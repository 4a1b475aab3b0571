import { PersonAvatar } from '../../../components/people/PersonAvatar.js'
import { Chip } from '../../../components/ui/index.js'
import { formatPersonFilter } from '../filterLabels.js'
import { useRecentSearches } from '../useSuggestions.js'
import { ChipRow } from '../../../components/ChipRow.js'

const MAX_RECENT_SEARCH_COUNT = 3

/** Above the field: the memories of the best-matching person, and earlier searches that continue this one. */
export function QuerySuggestions ({ page: { queryText, results }, onSelectPerson, onSelectQuery }) {
  const person = queryText === '' ? undefined : results[0]?.person
  const typedText = queryText.toLowerCase()
  const recentSearches = useRecentSearches()
    .filter((text) => typedText !== '' && text.length > typedText.length && text.toLowerCase().startsWith(typedText))
    .slice(0, MAX_RECENT_SEARCH_COUNT)
  if (!person && recentSearches.length === 0) return null

  return (
    <ChipRow>
      {person && <Chip label={formatPersonFilter(person)} aria-label={`Memories ${formatPersonFilter(person)}`} leading={<PersonAvatar person={person} size={24} />} onPress={() => onSelectPerson(person)} />}
      {recentSearches.map((text) => <Chip key={text} label={text} icon='time-outline' onPress={() => onSelectQuery(text)} />)}
    </ChipRow>
  )
}
