import { foldWord } from './foldWord.js'

/**
 * @typedef {object} Token
 * @property {string} term
 * @property {number} start Offset in the original text.
 * @property {number} end
 * @property {boolean} isAscii The original is ASCII, so `term` has the same offsets.
 * @property {boolean} isUnspaced One character of a script that is written without spaces.
 */

/** Separates values inside a column, so that no phrase spans two. `foldWord` never returns it. */
export const BOUNDARY_TERM = '§'

// Hermes has no Intl.Segmenter. The alternatives are, in order: an ASCII word (the fast path); one Thai, Lao, Burmese,
// Khmer, Chinese, Japanese or Korean character with its marks; a flag; an emoji; a word of any other script.
const TOKEN_PATTERN = /([a-zA-Z0-9]+)(?![a-zA-Z0-9\u00aa-\u{10ffff}])|((?=\p{L})[\u0e00-\u0eff\u1000-\u109f\u1100-\u115f\u1780-\u17ff\u3005-\u9fff\uac00-\ud7a3\uf900-\ufaff\uff66-\uff9d\u{20000}-\u{3ffff}][\p{M}\u1160-\u11ff\uff9e\uff9f]*)|[\u{1f1e6}-\u{1f1ff}]{2}|\p{Extended_Pictographic}|(?:(?![\u02b9-\u02bf\u0e00-\u0eff\u1000-\u109f\u1100-\u115f\u1780-\u17ff\u3005-\u9fff\uac00-\ud7a3\uf900-\ufaff\uff66-\uff9d\u{20000}-\u{3ffff}])[\p{L}\p{N}](?:\p{M}|\u00ad|\u200c|\u200d)*)+/gu

/** @returns {Token[]} */
export function tokenizeText (text) {
  const tokens = []
  TOKEN_PATTERN.lastIndex = 0
  for (let match = TOKEN_PATTERN.exec(text); match !== null; match = TOKEN_PATTERN.exec(text)) {
    const word = match[0]
    const isAscii = match[1] !== undefined
    const term = isAscii && word.length < 32 ? word.toLowerCase() : foldWord(word)
    if (term !== '') tokens.push({ term, start: match.index, end: match.index + word.length, isAscii, isUnspaced: match[2] !== undefined })
  }
  return tokens
}

/** Returns the terms of `tokens` in order, with a boundary wherever punctuation ends a run of an unspaced script. */
export function getPhraseTerms (text, tokens) {
  const terms = []
  tokens.forEach((token, index) => {
    const previousToken = tokens[index - 1]
    if (token.isUnspaced && previousToken?.isUnspaced && /[^\s・·]/.test(text.slice(previousToken.end, token.start))) terms.push(BOUNDARY_TERM)
    terms.push(token.term)
  })
  return terms
}

/** Returns true if only an apostrophe, a hyphen or a dot lies between two tokens. */
export function areTokensConnected (text, token, nextToken) {
  return nextToken.start === token.end + 1 && '\'’‘`´ʼʻʾʿ＇-‐‑－.·׳״־'.includes(text[token.end])
}
