import { formatKinship } from './kinshipTerms.js'

/**
 * The relatives whom some words name, such as "grandmothers".
 * @typedef {{ keys: string[], upCount: number, downCount: number }} KinshipQuery `keys` are from `listTermKeys`; the counts bound the search.
 *
 * @typedef {{ text: string, start: number, end: number, isPossessive: boolean }} Word
 */

const MAX_GENERATION_COUNT = 6
const MAX_TERM_WORD_COUNT = 6
const MIN_PREFIX_LENGTH = 3
const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+(?:['’ʼ](?!s(?!\p{L}))\p{L}+)?)(['’ʼ]s?(?!\p{L}))?/giu

const SYNONYMS = new Map(Object.entries({
  mother: ['mum', 'mom', 'mummy', 'mommy', 'mama'],
  father: ['dad', 'daddy', 'papa'],
  grandmother: ['grandma', 'granny', 'gran', 'nana'],
  grandfather: ['grandpa', 'grandad', 'granddad'],
  child: ['kid', 'children'],
  grandchild: ['grandkid', 'grandchildren'],
  stepchild: ['stepchildren'],
  stepmother: ['stepmum', 'stepmom'],
  stepfather: ['stepdad'],
  aunt: ['auntie', 'aunty'],
  partner: ['spouse'],
  wife: ['wives'],
  former: ['ex']
}).flatMap(([term, words]) => words.map((word) => [word, term])))

function normalizeWord (word) {
  const singular = word.replace(/s$/, '')
  return SYNONYMS.get(word) ?? SYNONYMS.get(singular) ?? singular
}

/** "Great-aunts", "great aunt" and "greataunt" have one key. */
const getTermKey = (words) => words.map((word) => normalizeWord(word.toLowerCase())).join('').replace(/^firstcousin$/, 'cousin')

/** Returns the keys of the terms that find a relative. "Brother" and "sibling" also find a half-brother, and "aunt" one by marriage. */
export function listTermKeys (kinship, gender) {
  const terms = [gender, null].flatMap((termGender) => [formatKinship(kinship, termGender), formatKinship({ ...kinship, isHalf: false }, termGender)])
  return [...terms, ...terms.map((term) => term.replace(' by marriage', ''))].map((term) => getTermKey(term.split(/[ -]/)))
}

function listSearchableKinships () {
  const counts = Array.from({ length: MAX_GENERATION_COUNT + 1 }, (_, count) => count)
  return counts.flatMap((upCount) => counts.flatMap((downCount) => {
    const types = upCount + downCount === 0 ? ['partner', 'formerPartner'] : ['blood', ...upCount + downCount <= 4 ? ['step', 'foster', 'inLaw'] : []]
    return types.map((type) => ({ type, upCount, downCount, isHalf: upCount > 0 && downCount > 0 }))
  }))
}

let vocabulary

/** Built by the first query that needs it. @returns {{ key: string, upCount: number, downCount: number }[]} */
function getVocabulary () {
  vocabulary ??= listSearchableKinships().flatMap((kinship) =>
    [...new Set(['female', 'male'].flatMap((gender) => listTermKeys(kinship, gender)))].map((key) => ({ ...kinship, key })))
  return vocabulary
}

function createQuery (entries) {
  if (entries.length === 0) return null
  return {
    keys: entries.map((entry) => entry.key),
    upCount: Math.max(...entries.map((entry) => entry.upCount)),
    downCount: Math.max(...entries.map((entry) => entry.downCount))
  }
}

/** @returns {Word[]} */
export function splitWords (text) {
  return [...text.matchAll(WORD_PATTERN)].map((match) =>
    ({ text: match[1], start: match.index, end: match.index + match[0].length, isPossessive: match[2] !== undefined }))
}

/**
 * Reads the longest kinship term that starts at `words[startIndex]`. The last word of a query may be unfinished.
 * @returns {{ query: KinshipQuery, endIndex: number } | null}
 */
export function readKinshipTerm (words, startIndex) {
  for (let endIndex = Math.min(words.length, startIndex + MAX_TERM_WORD_COUNT); endIndex > startIndex; endIndex--) {
    const termWords = words.slice(startIndex, endIndex)
    if (termWords.slice(0, -1).some((word) => word.isPossessive)) continue
    const key = getTermKey(termWords.map((word) => word.text))
    const canBeUnfinished = endIndex === words.length && key.length >= MIN_PREFIX_LENGTH
    const query = createQuery(getVocabulary().filter((entry) => entry.key === key)) ??
      (canBeUnfinished ? createQuery(getVocabulary().filter((entry) => entry.key.startsWith(key) && entry.upCount + entry.downCount <= 4)) : null)
    if (query) return { query, endIndex }
  }
  return null
}
