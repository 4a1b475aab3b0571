import { tokenizeText } from '../../search/text/tokenize.js'

const getTerms = (text) => tokenizeText(text).map((token) => token.term)

function hasName ({ name, birthName, nickname }, queryTerms) {
  const nameTerms = getTerms(`${name} ${birthName} ${nickname}`)
  return queryTerms.every((queryTerm) => nameTerms.some((term) => term.startsWith(queryTerm)))
}

/** Returns the named groups and then the unnamed ones. Suggestions belong to the review. @param {'all' | 'confirmed' | 'unnamed'} status */
export function filterGroups (groups, { status, queryText }) {
  const queryTerms = getTerms(queryText)
  return (status === 'all' ? ['confirmed', 'unnamed'] : [status])
    .flatMap((shownStatus) => groups.filter((group) => group.status === shownStatus))
    .filter(({ person }) => queryTerms.length === 0 || (person && hasName(person, queryTerms)))
}
