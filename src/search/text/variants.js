import { foldWord, getDigraphTerm, getRomanizedTerms } from './foldWord.js'
import { areTokensConnected } from './tokenize.js'

const NAME_PARTICLES = new Set([
  'abu', 'af', 'al', 'ben', 'bin', 'da', 'das', 'de', 'del', 'della', 'den', 'der', 'di', 'dos', 'du', 'el', 'ibn',
  'la', 'las', 'le', 'los', 'mac', 'mc', 'ni', 'o', 'san', 'st', 'te', 'ter', 'van', 'vom', 'von', 'zu'
])
const MAX_JOINED_TOKEN_COUNT = 4
const CAPITALIZED_SUFFIX_PATTERN = /^(\p{Lu}\p{Ll}{1,5})(\p{Lu}\p{Ll}{2,})$/u
const ARABIC_ARTICLE = 'ال'

function getSpellingTerms (word, token) {
  const terms = token.isAscii ? [] : [getDigraphTerm(word), ...getRomanizedTerms(word)]
  if (token.term.startsWith(ARABIC_ARTICLE) && token.term.length > 4) terms.push(token.term.slice(ARABIC_ARTICLE.length))
  if (token.term.startsWith('mc')) terms.push(`mac${token.term.slice(2)}`)
  const suffix = CAPITALIZED_SUFFIX_PATTERN.exec(word)?.[2]
  if (suffix) terms.push(foldWord(suffix))
  if (suffix && word.startsWith('Mac')) terms.push(`mc${token.term.slice(3)}`)
  return terms.filter((term) => term && term !== token.term)
}

/**
 * Returns the other terms that find `tokens`: Köthe as koethe, Орлова as orlova, McDonald as donald,
 * O'Connor as oconnor, van der Berg as vanderberg.
 * @param {import('./tokenize.js').Token[]} tokens
 * @returns {{ term: string, start: number, end: number }[]}
 */
export function getVariants (text, tokens) {
  const variants = []
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]
    if (token.isUnspaced) continue
    const { start } = token
    const word = text.slice(start, token.end)
    if (word !== token.term || !token.isAscii) {
      for (const term of getSpellingTerms(word, token)) variants.push({ term, start, end: token.end })
    }

    let joinedTerm = token.term
    for (let lastIndex = index + 1; lastIndex < tokens.length && lastIndex < index + MAX_JOINED_TOKEN_COUNT; lastIndex++) {
      const previousToken = tokens[lastIndex - 1]
      const { term, end } = tokens[lastIndex]
      if (!NAME_PARTICLES.has(previousToken.term) && !areTokensConnected(text, previousToken, tokens[lastIndex])) break
      joinedTerm += term
      variants.push({ term: joinedTerm, start, end })
      if (token.isAscii && tokens[lastIndex].isAscii) continue
      const joinedWord = text.slice(start, end)
      for (const spelling of [getDigraphTerm(joinedWord), ...getRomanizedTerms(joinedWord)]) {
        if (spelling) variants.push({ term: spelling, start, end })
      }
    }
  }
  return variants
}

/** Returns the variants that would add noise in prose: Mueller as muller, Mary Ann as maryann. */
export function getNameVariants (tokens) {
  return tokens.flatMap(({ term, start, end, isUnspaced }, index) => {
    if (isUnspaced) return []
    const nextToken = tokens[index + 1]
    const shortTerm = term.replace(/([aou])e(?=[^aeiou]{2}|[^aeiou][aeiou])|(a)a/g, '$1$2')
    return [
      ...shortTerm === term ? [] : [{ term: shortTerm, start, end }],
      ...nextToken ? [{ term: term + nextToken.term, start, end: nextToken.end }] : []
    ]
  })
}
