import { getNameSortKey } from '../../domain/entities/person.js'
import { listTermKeys, readKinshipTerm, splitWords } from '../../domain/kinship/kinshipPhrases.js'

const MAX_NAME_WORD_COUNT = 3
const MAX_NAMESAKE_COUNT = 10
/** Each person becomes one alternative of the index query. */
const MAX_PERSON_COUNT = 200

const splitName = (name) => getNameSortKey(name).replace(/'/g, '').split(/[^a-z0-9]+/).filter(Boolean)

/**
 * Resolves "my grandmother", "Rosa's children", "children of Rosa" and "my mother's sister" to people.
 * @returns {import('../search/searchService.js').PersonResolver}
 */
export function createKinshipResolver ({ records, settings, kinship: kinshipService, search }) {
  async function findPeopleNamed (name) {
    const nameWords = splitName(name)
    const people = await search.searchPeople(name, { limit: MAX_NAMESAKE_COUNT })
    return people.filter((person) => nameWords.every((word) => splitName(`${person.name} ${person.nickname} ${person.birthName}`).includes(word)))
  }

  /** Returns the people whom "my" or the possessive name that ends at `words[index]` stands for. */
  async function resolveOwner (words, index, firstFreeIndex) {
    if (!words[index].isPossessive) return { start: words[index].start, personIds: [await settings.getSetting('selfPersonId')].filter(Boolean) }
    for (let startIndex = Math.max(firstFreeIndex, index + 1 - MAX_NAME_WORD_COUNT); startIndex <= index; startIndex++) {
      const people = await findPeopleNamed(words.slice(startIndex, index + 1).map((word) => word.text).join(' '))
      if (people.length > 0) return { start: words[startIndex].start, personIds: people.map((person) => person.id) }
    }
    return { start: words[index].start, personIds: [] }
  }

  /** Someone whose gender is not recorded is offered only if nobody else fits. */
  async function findRelativeIds (egoId, query) {
    const isMatch = (kinship, gender) => listTermKeys(kinship, gender).some((key) => query.keys.includes(key))
    const candidates = (await kinshipService.listRelatives(egoId, query)).filter(({ kinship }) => isMatch(kinship, 'female') || isMatch(kinship, 'male'))
    const kinshipsById = new Map(candidates.map(({ personId, kinship }) => [personId, kinship]))
    const people = await records.getMany('person', [...kinshipsById.keys()])
    const matches = people.filter(({ id, gender }) => isMatch(kinshipsById.get(id), gender))
    return (matches.length > 0 ? matches : people.filter(({ gender }) => gender === null)).map((person) => person.id)
  }

  async function findRelativesOfPeople (personIds, query) {
    const idLists = await Promise.all(personIds.slice(0, MAX_NAMESAKE_COUNT).map((id) => findRelativeIds(id, query)))
    return [...new Set(idLists.flat())].slice(0, MAX_PERSON_COUNT)
  }

  /** Resolves `<term> of <name>`, with the longest term and the longest name that fit. */
  async function resolveOfPhrases (words) {
    const ofIndex = words.findIndex((word) => word.text.toLowerCase() === 'of')
    const startIndex = words.findIndex((_, index) => index < ofIndex && readKinshipTerm(words, index)?.endIndex === ofIndex)
    if (startIndex === -1) return []
    for (let endIndex = Math.min(words.length, ofIndex + 1 + MAX_NAME_WORD_COUNT); endIndex > ofIndex + 1; endIndex--) {
      const people = await findPeopleNamed(words.slice(ofIndex + 1, endIndex).map((word) => word.text).join(' '))
      if (people.length === 0) continue
      const personIds = await findRelativesOfPeople(people.map((person) => person.id), readKinshipTerm(words, startIndex).query)
      return [{ start: words[startIndex].start, end: words[endIndex - 1].end, personIds }]
    }
    return []
  }

  async function resolvePossessivePhrases (words) {
    const phrases = []
    let firstFreeIndex = 0
    for (let index = 0; index < words.length - 1; index++) {
      const isOwner = words[index].isPossessive || words[index].text.toLowerCase() === 'my'
      const term = isOwner && readKinshipTerm(words, index + 1)
      if (!term) continue
      const continuesPhrase = phrases.length > 0 && index < firstFreeIndex
      const owner = continuesPhrase ? phrases.pop() : await resolveOwner(words, index, firstFreeIndex)
      phrases.push({ start: owner.start, end: words[term.endIndex - 1].end, personIds: await findRelativesOfPeople(owner.personIds, term.query) })
      firstFreeIndex = term.endIndex
    }
    return phrases
  }

  return async (text) => {
    const words = splitWords(text)
    const possessivePhrases = await resolvePossessivePhrases(words)
    const phrases = possessivePhrases.length > 0 ? possessivePhrases : await resolveOfPhrases(words)
    return phrases.filter((phrase) => phrase.personIds.length > 0)
  }
}
