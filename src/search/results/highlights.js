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

/** Returns true if `pattern` matches the tokens from `firstIndex` on. */
function matchesTokens ({ terms, isPrefix }, tokens, firstIndex) {
  return terms.every((term, index) => {
    const tokenTerm = tokens[firstIndex + index]?.term ?? ''
    return isPrefix && index === terms.length - 1 ? tokenTerm.startsWith(term) : tokenTerm === term
  })
}

/** @returns {Match[]} In no particular order. */
export function findMatches (text, patterns, { isName = false } = {}) {
  const tokens = tokenizeText(text)
  const matches = []
  for (const pattern of patterns) {
    const { clauseIndex, terms } = pattern
    const firstCharacter = terms[0][0]
    for (let index = 0; index < tokens.length; index++) {
      if (tokens[index].term[0] !== firstCharacter || !matchesTokens(pattern, tokens, index)) continue
      matches.push({ clauseIndex, start: tokens[index].start, end: getPrefixEnd(text, tokens[index + terms.length - 1], terms.at(-1).length) })
    }
  }

  const unmatchedPatterns = patterns.filter(({ clauseIndex }) => !matches.some((match) => match.clauseIndex === clauseIndex))
  if (unmatchedPatterns.length === 0) return matches
  const variants = isName ? [...getVariants(text, tokens), ...getNameVariants(tokens)] : getVariants(text, tokens)
  for (const pattern of unmatchedPatterns) {
    const variant = pattern.terms.length === 1 && variants.find((_, index) => matchesTokens(pattern, variants, index))
    if (variant) matches.push({ clauseIndex: pattern.clauseIndex, start: variant.start, end: variant.end })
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
