import { findMatches, mergeRanges } from './highlights.js'

const LEADING_LENGTH = 20
const SNIPPET_LENGTH = 80
const SCAN_LENGTH = 2000
const SCAN_OVERLAP = 200

const isLowSurrogate = (text, index) => (text.charCodeAt(index) & 0xfc00) === 0xdc00

/** Cuts at spaces where the script has them, and never inside a surrogate pair. */
function cutExcerpt (text, matchStart) {
  let start = 0
  if (matchStart > LEADING_LENGTH) {
    const spaceIndex = text.indexOf(' ', matchStart - LEADING_LENGTH)
    start = spaceIndex !== -1 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart - LEADING_LENGTH / 2
    if (isLowSurrogate(text, start)) start--
  }
  let end = start + SNIPPET_LENGTH
  if (end < text.length) {
    const spaceIndex = text.lastIndexOf(' ', end)
    if (spaceIndex > matchStart) end = spaceIndex
    if (isLowSurrogate(text, end)) end--
  }
  return `${start > 0 ? '…' : ''}${text.slice(start, end).replace(/\n/g, ' ')}${end < text.length ? '…' : ''}`
}

/** Finds a term that is written as typed, which spares folding a whole story. */
function findLiteralStart (text, patterns) {
  const lowerCaseText = text.toLowerCase()
  const isLetterAt = (index) => lowerCaseText.charAt(index) !== lowerCaseText.charAt(index).toUpperCase()
  for (const { terms, isPrefix } of patterns) {
    const phrase = terms.join(' ')
    for (let index = lowerCaseText.indexOf(phrase); index !== -1; index = lowerCaseText.indexOf(phrase, index + 1)) {
      if (!isLetterAt(index - 1) && (isPrefix || !isLetterAt(index + phrase.length))) return index
    }
  }
  return null
}

function findFoldedStart (text, patterns, options) {
  for (let offset = 0; offset < text.length;) {
    const [range] = mergeRanges(findMatches(text.slice(offset, offset + SCAN_LENGTH + SCAN_OVERLAP), patterns, options))
    if (range) return offset + range.start
    offset += SCAN_LENGTH + text.slice(offset + SCAN_LENGTH, offset + SCAN_LENGTH + SCAN_OVERLAP / 2).indexOf(' ') + 1
  }
  return null
}

/**
 * Returns the part of one of `fields` around its first match of `requiredPatterns`, with all matches of `patterns` in that part.
 * @param {import('../fields.js').SearchField[]} fields In order of preference.
 * @returns {{ fieldName: string, text: string, matches: import('./highlights.js').Match[] } | null} null if no required pattern matches.
 */
export function findSnippet (fields, { patterns, requiredPatterns }) {
  const attempts = [
    ...fields.map((field) => ({ field, findStart: field.text.length > SNIPPET_LENGTH ? findLiteralStart : findFoldedStart })),
    ...fields.filter((field) => field.text.length > SNIPPET_LENGTH).map((field) => ({ field, findStart: findFoldedStart }))
  ]
  for (const { field, findStart } of attempts) {
    const start = findStart(field.text, requiredPatterns, field)
    if (start === null) continue
    const text = cutExcerpt(field.text, start)
    const matches = findMatches(text, patterns, field)
    if (matches.length > 0) return { fieldName: field.name, text, matches }
  }
  return null
}
