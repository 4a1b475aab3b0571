import { memo } from 'react'
import { MemoryRow } from '../../../components/memories/MemoryRow.js'
import { PersonRow } from '../../../components/people/PersonRow.js'
import { HighlightedText } from '../../../components/search/HighlightedText.js'
import { getPersonSubtitle } from '../../../domain/personText.js'

/** Says which field matched, where its text alone would not. */
const SNIPPET_PREFIXES = { people: 'With ', nickname: 'Known as ', birthName: 'Born ', birthPlace: 'Born in ', tag: 'Tagged ' }

function Snippet ({ snippet }) {
  return <>{SNIPPET_PREFIXES[snippet.fieldName]}<HighlightedText {...snippet} /></>
}

// The list renders again as it scrolls and measures, so rows are memoised.

export const PersonResult = memo(function PersonResult ({ result, recentText, onOpen }) {
  const { person, title, snippet } = result
  const isRelationLabel = snippet?.fieldName === 'relationLabel'
  const details = getPersonSubtitle(isRelationLabel ? { ...person, relationLabel: '', kinship: null } : person)
  const subtitle = snippet ? <><Snippet snippet={snippet} />{details && `${isRelationLabel ? ' · ' : '\n'}${details}`}</> : details
  return <PersonRow person={person} title={<HighlightedText {...title} />} subtitle={subtitle} onPress={() => onOpen(result, recentText)} />
})

export const MemoryResult = memo(function MemoryResult ({ result, recentText, onOpen }) {
  const { memory, title, snippet } = result
  const subtitle = snippet ? <Snippet snippet={snippet} /> : undefined
  return <MemoryRow memory={memory} title={<HighlightedText {...title} />} subtitle={subtitle} onPress={() => onOpen(result, recentText)} />
})
