import { foldWord } from '../text/foldWord.js'
import { BOUNDARY_TERM, tokenizeText } from '../text/tokenize.js'
import { getNameVariants, getVariants } from '../text/variants.js'

/**
 * @typedef {{ start: number, end: number }} Range Offsets in the original text.
 * @typedef {Range & { clauseIndex: number }} Match
 * @typedef {{ text: string, ranges: Range[] }} HighlightedText `ranges` are in order and do not overlap.
 */

/** Returns where the first `termLength` folded letters of `token` end in the original text. */
function getPrefixEnd (text, token, termLength) {
  if (token.isAscii) return token.start + termLength
  if (token.isUnspaced || termLength >= token.term.length) return token.end
  // The longest slice that is not too long keeps each letter with its marks.
  let end = token.end
  while (end > token.start + 1 && foldWord(text.slice(token.start, end)).length > termLength) end--
  return end
}

/** Prepares the clauses of a query once, for all the texts of a page. */
export function createPatterns (clauses) {
  return clauses.flatMap(({ phrases, joinedTerms, corrections, isPrefix }, clauseIndex) => [
    ...[...phrases, ...joinedTerms].map((phrase) => ({ clauseIndex, isPrefix, terms: phrase.split(' ').filter((term) => term !== BOUNDARY_TERM) })),
    ...corrections.map((term) => ({ clauseIndex, isPrefix: false, terms: [term] }))
  ])
}

/** @returns {Match[]} In no particular order. */
export function findMatches (text, patterns, { isName = false } = {}) {
  const tokens = tokenizeText(text)
  const variants = isName ? [...getVariants(text, tokens), ...getNameVariants(tokens)] : getVariants(text, tokens)
  const matches = []
  for (const { clauseIndex, isPrefix, terms } of patterns) {
    const leadingCount = terms.length - 1
    const lastTerm = terms[leadingCount]
    const matchesLastTerm = (term) => isPrefix ? term.startsWith(lastTerm) : term === lastTerm
    const matchedStarts = new Set()
    for (let index = leadingCount; index < tokens.length; index++) {
      if (!matchesLastTerm(tokens[index].term)) continue
      const firstIndex = index - leadingCount
      if (!terms.every((term, termIndex) => termIndex === leadingCount || tokens[firstIndex + termIndex].term === term)) continue
      matchedStarts.add(tokens[firstIndex].start)
      matches.push({ clauseIndex, start: tokens[firstIndex].start, end: getPrefixEnd(text, tokens[index], lastTerm.length) })
    }
    if (leadingCount > 0) continue
    for (const { term, start, end } of variants) {
      if (!matchesLastTerm(term) || matchedStarts.has(start)) continue
      matchedStarts.add(start)
      matches.push({ clauseIndex, start, end })
    }
  }
  return matches
}

/** @returns {Range[]} */
export function mergeRanges (matches) {
  const ranges = []
  for (const { start, end } of [...matches].sort((match, otherMatch) => match.start - otherMatch.start)) {
    const lastRange = ranges.at(-1)
    if (lastRange && start <= lastRange.end) lastRange.end = Math.max(lastRange.end, end)
    else ranges.push({ start, end })
  }
  return ranges
}
