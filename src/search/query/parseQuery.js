import { MEMORY_TYPES } from '../../domain/entities/memory.js'
import { MAX_QUERY_LENGTH } from '../../domain/limits.js'
import { getExactTextFacet, getPhonePrefixFacet, getTypeFacet } from '../facets.js'
import { getDigraphTerm } from '../text/foldWord.js'
import { areTokensConnected, getPhraseTerms, tokenizeText } from '../text/tokenize.js'
import { findDateSpans } from './dateSpans.js'

/**
 * A part of the query that also has a structured meaning.
 * @typedef {{ start: number, end: number, facets: string[], isPhrase: boolean }} QuerySpan With `isPhrase`, its words match as text only together.
 *
 * One word or phrase of the query. A document must match each clause, by any of its alternatives.
 * @typedef {object} Clause
 * @property {number} start Offset in `Query.text`.
 * @property {number} end
 * @property {string[]} phrases Spellings of its text: terms separated by spaces.
 * @property {boolean} isPrefix
 * @property {boolean} isWord A single unquoted word.
 * @property {string[]} joinedTerms The word joined to its neighbours: "van der berg" also finds Vanderberg.
 * @property {string[]} facets
 * @property {string[]} corrections Whole terms that typo correction added.
 *
 * @typedef {{ text: string, clauses: Clause[], exactFacet: string }} Query
 */

const QUOTED_PATTERN = /["“”„«「][^"“”„«»「」]*["“”»」]/g
const PHONE_PATTERN = /\+?\d[\d\s().\-/]+\d/g
const MAX_JOINED_WORD_COUNT = 4
const MIN_JOINED_LENGTH = 4
const MIN_TYPE_PREFIX_LENGTH = 4
const MIN_NATIONAL_NUMBER_LENGTH = 7
const CONJUNCTIONS = new Set(['with', 'and'])
const PREPOSITIONS = new Set(['in', 'on', 'at', 'of', 'from', 'the', 'during', 'about', 'around', 'circa', 'c', 'abt', 'born', 'died', 'with'])

/** Returns the text that the offsets of clauses and spans refer to. */
export function normalizeQueryText (queryText) {
  return queryText.slice(0, MAX_QUERY_LENGTH).replace(/´/g, '\'').normalize('NFKC').replace(/\s+/g, ' ').trim().slice(0, MAX_QUERY_LENGTH)
}

/** A number may be stored with or without its trunk prefix or country code. */
function findPhoneSpans (text) {
  return [...text.matchAll(PHONE_PATTERN)].flatMap(({ 0: number, index: start }) => {
    const digits = number.replace('(0)', '').replace(/\D/g, '')
    if (digits.length < 3 || /^(?:1[89]|20)\d\d$/.test(number)) return []
    const significantDigits = digits.replace(/^0+/, '')
    const countryCodeLengths = /^(?:\+|00)/.test(number) || digits.length > 10 ? [1, 2, 3] : []
    const nationalNumbers = countryCodeLengths.map((length) => significantDigits.slice(length)).filter((rest) => rest.length >= MIN_NATIONAL_NUMBER_LENGTH)
    const numbers = new Set([digits, ...significantDigits.length > 3 ? [significantDigits] : [], ...nationalNumbers])
    return { start, end: start + number.length, facets: [...numbers].map(getPhonePrefixFacet), isPhrase: false }
  })
}

function findTypeSpans (tokens) {
  return tokens.flatMap(({ term, start, end }) => {
    const type = term.length >= MIN_TYPE_PREFIX_LENGTH && MEMORY_TYPES.find((type) => `${type}s`.startsWith(term))
    return type ? { start, end, facets: [getTypeFacet(type)], isPhrase: false } : []
  })
}

const containsToken = (span, token) => span.start <= token.start && token.start < span.end

/** Groups the tokens that match only together: those of a quotation, a phrase span, or a run of an unspaced script. */
function groupTokens (tokens, phraseRanges) {
  const groups = []
  for (const token of tokens) {
    const range = phraseRanges.find((range) => containsToken(range, token))
    const group = groups.at(-1)
    const lastToken = group?.tokens.at(-1)
    const continuesRun = token.isUnspaced && lastToken?.isUnspaced && lastToken.end === token.start
    if (group && group.range === range && (range || continuesRun)) group.tokens.push(token)
    else groups.push({ range, tokens: [token] })
  }
  return groups
}

function createClause (text, { range, tokens }, spans) {
  const { start, isAscii, isUnspaced } = tokens[0]
  const { end } = tokens.at(-1)
  const isQuoted = range?.isQuoted === true
  const digraphTerm = tokens.length === 1 && !isAscii && getDigraphTerm(text.slice(start, end))
  return {
    start,
    end,
    phrases: [getPhraseTerms(text, tokens).join(' '), ...digraphTerm ? [digraphTerm] : []],
    isPrefix: !isQuoted,
    isWord: !range && !isUnspaced,
    joinedTerms: [],
    facets: isQuoted ? [] : spans.filter((span) => containsToken(span, tokens[0])).flatMap((span) => span.facets),
    corrections: []
  }
}

function addJoinedTerms (text, clauses) {
  for (let firstIndex = 0; firstIndex < clauses.length; firstIndex++) {
    for (let endIndex = firstIndex + 2; endIndex <= Math.min(firstIndex + MAX_JOINED_WORD_COUNT, clauses.length); endIndex++) {
      const run = clauses.slice(firstIndex, endIndex)
      if (!run.every((clause) => clause.isWord)) break
      const joinedTerm = run.map((clause) => clause.phrases[0]).join('')
      if (joinedTerm.length < MIN_JOINED_LENGTH && !areTokensConnected(text, run[0], run[1])) continue
      for (const clause of run) clause.joinedTerms.push(joinedTerm)
    }
  }
}

/** Removes the words that only link others: "Rosa and Erik", "meals with Rosa", "in the 1970s", "Rosa's". */
function removeLinkingWords (text, clauses) {
  const keptClauses = []
  for (let index = clauses.length - 1; index >= 0; index--) {
    const clause = clauses[index]
    const previousClause = clauses[index - 1]
    const nextClause = keptClauses[0]
    const term = clause.isWord && clause.facets.length === 0 ? clause.phrases[0] : null
    const followsFacet = previousClause?.facets.length > 0
    const isLinking = term !== null && (
      (term === 's' && previousClause && /['’ʼ]/.test(text[clause.start - 1])) ||
      (CONJUNCTIONS.has(term) && previousClause && nextClause) ||
      (PREPOSITIONS.has(term) && nextClause && (nextClause.facets.length > 0 || followsFacet)) ||
      (followsFacet && /^with?$/.test(term))
    )
    if (!isLinking) keptClauses.unshift(clause)
  }
  return keptClauses
}

/**
 * @param {string} text From `normalizeQueryText`.
 * @param {{ today: string, resolvedSpans?: QuerySpan[] }} context
 * @returns {Query}
 */
export function parseQuery (text, { today, resolvedSpans = [] }) {
  const tokens = tokenizeText(text)
  // Only ASCII letters are lowered, because others can change their length and so the offsets.
  const lowerCaseText = text.replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
  const phoneSpans = findPhoneSpans(text)
  const spans = [...resolvedSpans, ...findDateSpans(lowerCaseText, today), ...phoneSpans, ...findTypeSpans(tokens)]
  const quotedRanges = [...text.matchAll(QUOTED_PATTERN)].map((match) => ({ start: match.index, end: match.index + match[0].length, isQuoted: true }))
  const groups = groupTokens(tokens, [...quotedRanges, ...spans.filter((span) => span.isPhrase)])
  const clauses = groups.map((group) => createClause(text, group, spans))
  addJoinedTerms(text, clauses)
  return { text, clauses: removeLinkingWords(text, clauses), exactFacet: getExactTextFacet(text) }
}
