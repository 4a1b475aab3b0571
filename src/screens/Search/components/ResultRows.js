import { MemoryRow } from '../../../components/memories/MemoryRow.js'
import { PersonRow } from '../../../components/people/PersonRow.js'
import { HighlightedText } from '../../../components/search/HighlightedText.js'
import { getPersonSubtitle } from '../../../domain/personText.js'

/** Says which field matched, where its text alone would not. */
const SNIPPET_PREFIXES = { people: 'With ', nickname: 'Known as ', birthName: 'Born ', birthPlace: 'Born in ', tag: 'Tagged ' }

function Snippet ({ snippet }) {
  return <>{SNIPPET_PREFIXES[snippet.fieldName]}<HighlightedText {...snippet} /></>
}

export function PersonResult ({ result: { person, title, snippet }, onPress }) {
  const isRelationLabel = snippet?.fieldName === 'relationLabel'
  const details = getPersonSubtitle(isRelationLabel ? { ...person, relationLabel: '' } : person)
  const subtitle = snippet ? <><Snippet snippet={snippet} />{details && `${isRelationLabel ? ' · ' : '\n'}${details}`}</> : details
  return <PersonRow person={person} title={<HighlightedText {...title} />} subtitle={subtitle} onPress={onPress} />
}

export function MemoryResult ({ result: { memory, title, snippet }, onPress }) {
  return <MemoryRow memory={memory} title={<HighlightedText {...title} />} subtitle={snippet ? <Snippet snippet={snippet} /> : undefined} onPress={onPress} />
}
