import { MAX_NAME_LENGTH } from '../limits.js'

const YEAR_PATTERN = /(?<!\d)(?:1\d|20)\d\d(?!\d)/g
const DEATH_PREFIX_PATTERN = /(\bd\.?|\bdied|[†+])\s*$/i
const DATE_START_PATTERN = /(\(|\b(b|d|c|born|died)\b\.?)?\s*\d.*$/i

/**
 * Splits the text of one box into a name and years. The name ends where the first date begins.
 * @returns {{ name: string, birthYear: number | null, deathYear: number | null }} `name` is '' if there is none.
 */
export function parseLabel (text) {
  const singleLine = text.replace(/\s+/g, ' ')
  const years = [...singleLine.matchAll(YEAR_PATTERN)]
  const startsWithDeath = years.length > 0 && DEATH_PREFIX_PATTERN.test(singleLine.slice(0, years[0].index))
  const [birthYear = null, deathYear = null] = [...startsWithDeath ? [null] : [], ...years.map(([year]) => Number(year))]
  const words = singleLine.replace(DATE_START_PATTERN, '').match(/\p{L}[\p{L}'’.-]*/gu) ?? []
  const name = words.some((word) => word.length > 1) ? words.join(' ').slice(0, MAX_NAME_LENGTH) : ''
  return { name, birthYear, deathYear }
}
