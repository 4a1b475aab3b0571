import { useState } from 'react'
import { MEMORY_TYPE_LABELS } from '../../domain/memoryText.js'
import { LIFE_EVENT_TYPE, UNDATED } from '../../domain/timeline.js'
import { useTheme } from '../../theme/index.js'
import { ChipRow } from '../ChipRow.js'
import { ChoiceSheet } from '../ChoiceSheet.js'
import { Chip } from '../ui/index.js'

const TYPE_OPTIONS = [
  { type: null, label: 'All' },
  { type: LIFE_EVENT_TYPE, label: 'Life events' },
  ...Object.entries(MEMORY_TYPE_LABELS).map(([type, label]) => ({ type, label: `${label}s` }))
]

const formatDecade = (decade) => decade === UNDATED ? 'Undated' : `${decade}s`

/** @param {{ filter: import('../../domain/timeline.js').TimelineFilter, decades: (number | 'undated')[], onChange: Function }} props */
export function TimelineFilters ({ filter, decades, onChange }) {
  const { spacing } = useTheme()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const choices = [{ value: null, label: 'Latest' }, ...decades.map((decade) => ({ value: decade, label: formatDecade(decade) }))]
  const hasDecade = filter.decade !== null

  function selectDecade (decade) {
    setIsSheetOpen(false)
    onChange({ ...filter, decade })
  }

  return (
    <>
      <ChipRow style={{ marginTop: -spacing.sm, marginBottom: spacing.sm }}>
        <Chip icon='calendar-outline' label={hasDecade ? formatDecade(filter.decade) : 'Jump to'} trailingIcon='chevron-down' isSelected={hasDecade} onPress={() => setIsSheetOpen(true)} />
        {TYPE_OPTIONS.map(({ type, label }) => <Chip key={label} label={label} isSelected={type === filter.type} onPress={() => onChange({ ...filter, type })} />)}
      </ChipRow>
      <ChoiceSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title='Jump to a decade' choices={choices} onSelect={selectDecade} />
    </>
  )
}
