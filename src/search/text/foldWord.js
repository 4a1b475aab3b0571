import anyAscii from 'any-ascii'

const MAX_TERM_LENGTH = 64
const ASCII_WORD_PATTERN = /^[a-zA-Z0-9]+$/
// Accents, Hebrew and Arabic vowel marks, tatweel, joiners and variation selectors. Indic and Thai marks are letters and stay.
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u06d6-\u06ed]|[\ufe00-\ufe0f]|\u0670|\u0640|\u00ad|\u200c|\u200d/g
const LATIN_OR_DIGIT_PATTERN = /[\u00df-\u02af\u1e00-\u1eff]|\p{Nd}/gu
const PUNCTUATION_PATTERN = /[^a-z0-9\u00c0-\uffff]/g
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g
const KATAKANA_OFFSET = 0x60
const EQUIVALENT_LETTERS = { ς: 'σ', ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ٱ: 'ا', ə: 'a' }
const EQUIVALENT_LETTER_PATTERN = new RegExp(Object.keys(EQUIVALENT_LETTERS).join('|'), 'g')
const DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa', đ: 'dj', æ: 'a' }
const GREEK_OR_CYRILLIC_PATTERN = /[\u0370-\u052f\u1f00-\u1fff]/

/** Each scheme lists replacements to apply before and after any-ascii, since no one romanisation is the usual one. */
const ROMANIZATION_SCHEMES = [
  { before: [[/ου/g, 'ou'], [/([αε])υ/g, '$1v'], [/γγ/g, 'ng']], after: [] },
  {
    before: [[/ου/g, 'ou'], [/^μπ/, 'b'], [/μπ/g, 'mb'], [/^ντ/, 'd'], [/φ/g, 'ph'], [/ь(?=[яе])/g, 'i'], [/кс/g, 'x']],
    after: [[/[iy]y$/, 'y'], [/iy(?=[aeu])/g, 'i'], [/ey$/, 'ei']]
  },
  { before: [[/^е/, 'ye'], [/γι(?=[αοω])/g, 'y'], [/ё/g, 'yo'], [/[гхχ]/g, 'h'], [/ж/g, 'z'], [/[чцћ]/g, 'c'], [/ш/g, 's'], [/й/g, 'j'], [/я/g, 'ja'], [/ю/g, 'ju']], after: [] }
]

const applyReplacements = (text, replacements) => replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)

/** Returns the term under which `word` is indexed and searched. It keeps the word's script and holds no FTS5 syntax. */
export function foldWord (word) {
  const term = ASCII_WORD_PATTERN.test(word)
    ? word.toLowerCase()
    : word.normalize('NFKD').toLowerCase()
      .replace(OPTIONAL_MARK_PATTERN, '')
      .replace(EQUIVALENT_LETTER_PATTERN, (letter) => EQUIVALENT_LETTERS[letter])
      .replace(LATIN_OR_DIGIT_PATTERN, (letter) => anyAscii(letter).toLowerCase())
      .replace(KATAKANA_PATTERN, (letter) => String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET))
      .replace(PUNCTUATION_PATTERN, '')
  return term.length > MAX_TERM_LENGTH ? [...term].slice(0, MAX_TERM_LENGTH).join('') : term
}

/** Returns the term with ö as oe, å as aa and so on, or null if `word` has no such letter. */
export function getDigraphTerm (word) {
  const composedWord = word.normalize('NFKC').toLowerCase()
  const digraphWord = composedWord.replace(/[äöüøåđæ]/g, (letter) => DIGRAPHS[letter])
  return digraphWord === composedWord ? null : foldWord(digraphWord)
}

/** Returns the Latin spellings of a Greek or Cyrillic word, and none for another script. */
export function getRomanizedTerms (word) {
  if (!GREEK_OR_CYRILLIC_PATTERN.test(word)) return []
  const letters = word.normalize('NFKD').toLowerCase().replace(/\u0301|\u0342/g, '').normalize('NFC')
  const terms = ROMANIZATION_SCHEMES.map(({ before, after }) =>
    applyReplacements(foldWord(anyAscii(applyReplacements(letters, before))), after))
  return [...new Set(terms)].filter(Boolean)
}
