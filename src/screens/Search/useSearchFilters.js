import { useMemo, useState } from 'react'
import { KIND_LABELS, TYPE_FILTER_LABELS, formatPersonFilter, formatYearRange } from './filterLabels.js'

const FILTER_CREATORS = {
  kind: (kind) => ({ value: kind, label: KIND_LABELS[kind] }),
  years: (years) => ({ value: years, label: formatYearRange(years) }),
  personId: (person) => ({ value: person.id, label: formatPersonFilter(person) }),
  type: (type) => ({ value: type, label: TYPE_FILTER_LABELS[type] }),
  collectionId: ({ id, details }) => ({ value: id, label: details.name }),
  tag: (tag) => ({ value: tag, label: tag })
}

/** Holds the filters as the service takes them (`filters`) and as the user reads them (`labels`), in the order they were set. */
export function useSearchFilters () {
  const [entries, setEntries] = useState([])
  return useMemo(() => {
    const omitFilter = (currentEntries, name) => currentEntries.filter((entry) => entry.name !== name)
    return {
      filters: Object.fromEntries(entries.map(({ name, value }) => [name, value])),
      labels: Object.fromEntries(entries.map(({ name, label }) => [name, label])),
      setFilter: (name, choice) => setEntries((currentEntries) => [...omitFilter(currentEntries, name), { name, ...FILTER_CREATORS[name](choice) }]),
      removeFilter: (name) => setEntries((currentEntries) => omitFilter(currentEntries, name))
    }
  }, [entries])
}
