import getEditDistance from 'damerau-levenshtein'
import { getLetterMask, getSoundCodes } from '../indexing/vocabulary.js'
import { isWithinEdits } from '../text/editDistance.js'
import { getRomanizedTerms } from '../text/foldWord.js'

const MIN_ONE_EDIT_LENGTH = 4
const MIN_TWO_EDIT_LENGTH = 8
const MIN_INCOMPLETE_WORD_LENGTH = 5
const MAX_CORRECTED_WORD_COUNT = 6
const MAX_CORRECTION_COUNT = 12
const MAX_CODE_POINT = 0x10ffff
// Costs are on the scale of edits: another form of the same word is closer than a typo, and a similar sound is further.
const INFLECTION_COST = 0.5
const SOUND_COST = 1.5
const INCOMPLETE_WORD_COST = 1.75
const INFLECTIONS = [[/ies$/, 'y'], [/y$/, 'ies'], [/ves$/, 'f'], [/ves$/, 'fe'], [/es$/, ''], [/s$/, ''], [/ing$/, ''], [/ing$/, 'e'], [/ed$/, '']]

/** Returns SQL that is true if the integer `bitsSql` has at most `count` bits set. */
function getBitCountSql (bitsSql, count) {
  return count === 0 ? `${bitsSql} = 0` : getBitCountSql(`(${bitsSql} & (${bitsSql} - 1))`, count - 1)
}

/** Cuts `term` into one piece more than there are edits, with a letter between pieces, so any edits leave one piece intact. */
function splitIntoPieces (term, maxEditCount) {
  const step = (term.length + 1) / (maxEditCount + 1)
  return Array.from({ length: maxEditCount + 1 }, (_, index) => term.slice(Math.round(index * step), Math.round((index + 1) * step) - 1))
}

/** SQL discards most of the vocabulary by length, letters and pieces, without ever discarding a term within reach. */
async function selectCandidates (database, term, { maxEditCount, relatedTerms }) {
  const pieces = splitIntoPieces(term, maxEditCount)
  const letterMask = getLetterMask(term)
  const missingLettersSql = `(${letterMask} & ~letter_mask)`
  const extraLettersSql = `(letter_mask & ${~letterMask})`
  const startsWithSql = (prefixSql) => `term >= ${prefixSql} AND term < ${prefixSql} || char(${MAX_CODE_POINT})`
  return database.all(
    `SELECT 'typo' AS source, term FROM search_term INDEXED BY search_term_by_length
     WHERE term_length BETWEEN ${term.length - maxEditCount} AND ${term.length + maxEditCount}
       AND ${getBitCountSql(missingLettersSql, maxEditCount)} AND ${getBitCountSql(extraLettersSql, maxEditCount)}
       AND (${pieces.map((_, index) => `instr(term, ?${index + 5})`).join(' OR ')})
     UNION ALL SELECT 'sound', term FROM search_term WHERE sound IN (SELECT value FROM json_each(?1))
     UNION ALL SELECT 'related', term FROM search_term WHERE term IN (SELECT value FROM json_each(?2))
     UNION ALL SELECT 'incomplete', term FROM search_term
     WHERE ${term.length >= MIN_INCOMPLETE_WORD_LENGTH} AND NOT EXISTS (SELECT 1 FROM search_term WHERE ${startsWithSql('?3')})
       AND ${startsWithSql('?4')} AND +term_length > ${term.length} AND ${getBitCountSql(missingLettersSql, 1)}`,
    [JSON.stringify(getSoundCodes(term)), JSON.stringify(relatedTerms), term, term.slice(0, 2), ...pieces]
  )
}

/** @returns {number} Infinity if the candidate is out of reach. */
function getCandidateCost (term, candidate, maxEditCount) {
  if (candidate.source === 'related') return INFLECTION_COST
  if (candidate.source === 'incomplete') return isWithinEdits(term, candidate.term, 1, true) ? INCOMPLETE_WORD_COST : Infinity
  if (isWithinEdits(term, candidate.term, 1)) return 1
  if (candidate.source === 'typo') return maxEditCount === 2 && isWithinEdits(term, candidate.term, 2) ? 2 : Infinity
  const editCount = getEditDistance(term, candidate.term).steps
  // Metaphone drops vowels, so short unrelated words often share a code.
  return editCount <= Math.ceil(Math.max(term.length, candidate.term.length) / 2) ? SOUND_COST + editCount / 100 : Infinity
}

async function findCorrections (database, word, term) {
  const maxEditCount = term.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1
  const inflectedTerms = INFLECTIONS.map(([pattern, ending]) => term.replace(pattern, ending)).filter((inflectedTerm) => inflectedTerm.length > 2)
  const relatedTerms = [...inflectedTerms, ...getRomanizedTerms(word), term.replace(/([aou])e/g, '$1')]
  const costsByTerm = new Map()
  for (const candidate of await selectCandidates(database, term, { maxEditCount, relatedTerms })) {
    if (candidate.term.startsWith(term)) continue
    const cost = getCandidateCost(term, candidate, maxEditCount)
    if (cost < (costsByTerm.get(candidate.term) ?? Infinity)) costsByTerm.set(candidate.term, cost)
  }
  return [...costsByTerm].map(([term, cost]) => ({ term, cost })).sort((correction, other) => correction.cost - other.cost)
}

const isCorrectable = ({ isWord, facets, phrases: [term] }) => isWord && facets.length === 0 && term.length >= MIN_ONE_EDIT_LENGTH && !/[\d\ud800-\udfff]/.test(term)

/**
 * Adds to each word the indexed terms that it may be a mistake for.
 * @param {import('./parseQuery.js').Query} query
 * @returns {Promise<{ closestQuery: import('./parseQuery.js').Query, widestQuery: import('./parseQuery.js').Query } | null>}
 * The query with each word's best corrections and with all of them, or null if no word has any.
 */
export async function correctQuery (database, query) {
  const correctionsByClause = new Map()
  for (const clause of query.clauses.filter(isCorrectable).slice(0, MAX_CORRECTED_WORD_COUNT)) {
    const corrections = await findCorrections(database, query.text.slice(clause.start, clause.end), clause.phrases[0])
    if (corrections.length > 0) correctionsByClause.set(clause, corrections)
  }
  if (correctionsByClause.size === 0) return null

  const createQuery = (selectCorrections) => ({
    ...query,
    clauses: query.clauses.map((clause) => ({
      ...clause,
      corrections: selectCorrections(correctionsByClause.get(clause) ?? []).map((correction) => correction.term)
    }))
  })
  const selectClosest = (corrections) => corrections.filter((correction) => correction.cost === corrections[0].cost)
  return {
    closestQuery: createQuery(selectClosest),
    widestQuery: createQuery((corrections) => corrections.slice(0, Math.max(MAX_CORRECTION_COUNT, selectClosest(corrections).length)))
  }
}
