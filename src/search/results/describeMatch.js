import { findMatches, mergeRanges } from './highlights.js'
import { findSnippet } from './snippets.js'

/**
 * @typedef {object} MatchDescription
 * @property {import('./highlights.js').HighlightedText} title
 * @property {(import('./highlights.js').HighlightedText & { fieldName: string }) | null} snippet The field that explains what the title does not.
 * @property {string[]} matchedWords The original text that each clause matched, by clause index.
 */

/**
 * @param {{ title: string, isName: boolean, getFields: () => import('../fields.js').SearchField[] }} result
 * @param {ReturnType<import('./highlights.js').createPatterns>} patterns
 * @returns {MatchDescription}
 */
export function describeMatch ({ title, isName, getFields }, patterns) {
  const matchedWords = []
  const highlightText = (text, matches) => {
    for (const { clauseIndex, start, end } of matches) matchedWords[clauseIndex] ??= text.slice(start, end)
    return { text, ranges: mergeRanges(matches) }
  }
  const description = { title: highlightText(title, findMatches(title, patterns, { isName })), snippet: null, matchedWords }
  const requiredPatterns = patterns.filter((pattern) => matchedWords[pattern.clauseIndex] === undefined)
  if (requiredPatterns.length === 0) return description

  const fields = getFields().filter((field) => field.column !== 'heading' && field.text !== '')
  const snippet = findSnippet(fields, { patterns, requiredPatterns })
  return snippet ? { ...description, snippet: { fieldName: snippet.fieldName, ...highlightText(snippet.text, snippet.matches) } } : description
}

/**
 * Returns the query with each corrected word as the result spells it: "ingird" becomes "Ingrid".
 * @param {import('../query/parseQuery.js').Query} correctedQuery
 */
export function formatCorrection ({ text, clauses }, matchedWords) {
  return clauses.reduceRight((correctedText, { start, end, corrections }, clauseIndex) => corrections.length === 0
    ? correctedText
    : correctedText.slice(0, start) + (matchedWords[clauseIndex] ?? corrections[0]) + correctedText.slice(end), text)
}
