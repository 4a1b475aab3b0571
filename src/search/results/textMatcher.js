import { tokenizeText } from '../text/tokenize.js'
import { findMatches, mergeRanges } from './highlights.js'

/** Finds the highlighted parts of a snippet again in the full text. The first of `matchedTexts` is the main one. */
export function createTextMatcher (matchedTexts) {
  const patterns = matchedTexts
    .map((text, clauseIndex) => ({ clauseIndex, isPrefix: true, terms: tokenizeText(text).map((token) => token.term) }))
    .filter((pattern) => pattern.terms.length > 0)
  const findRanges = (text, soughtPatterns) => soughtPatterns.length === 0 ? [] : mergeRanges(findMatches(text, soughtPatterns))
  return {
    findRanges: (text) => findRanges(text, patterns),
    findMainIndex: (text) => findRanges(text, patterns.slice(0, 1))[0]?.start ?? null
  }
}
