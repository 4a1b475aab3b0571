import { getDateSortKey } from '../../domain/dates/calendarDate.js'
import { getNameSortKey } from '../../domain/entities/person.js'
import { selectRecords } from '../../storage/recordQueries.js'
import { getDateFacets, getExactTextFacet, getPersonFacet, getTypeFacet } from '../facets.js'
import { getMemoryFields, getParticipantFields, getPersonFields } from '../fields.js'
import { loadSourceContents } from '../sources/index.js'
import { BOUNDARY_TERM, getPhraseTerms, tokenizeText } from '../text/tokenize.js'
import { getNameVariants, getVariants } from '../text/variants.js'

/**
 * A record as the index stores it.
 * @typedef {object} SearchDocument
 * @property {string} id
 * @property {number} sortBucket Documents of one rank group are listed by this, in ascending order.
 * @property {{ heading: string, alias: string, detail: string, facet: string }} columns
 * @property {string[]} terms Its distinct terms, facets aside.
 * @property {string[]} nameTerms The terms that also match by sound.
 */

const SORTED_LETTER_COUNT = 5
const UNDATED_MEMORY_BUCKET = 200_000_000
const VALUE_SEPARATOR = ` ${BOUNDARY_TERM} `

const getTerm = (token) => token.term

/** A to Z by the first letters. Always below the buckets of memories. */
function getPersonBucket ({ name }) {
  return parseInt(getNameSortKey(name).replace(/[^a-z0-9]/g, '0').slice(0, SORTED_LETTER_COUNT).padEnd(SORTED_LETTER_COUNT, '0'), 36)
}

/** Newest first, undated last. */
function getMemoryBucket ({ date }) {
  return UNDATED_MEMORY_BUCKET - Number(getDateSortKey(date).replace(/-/g, ''))
}

function analyzeField ({ text, column, isName }) {
  const tokens = tokenizeText(text)
  return {
    column,
    isName,
    phraseTerms: getPhraseTerms(text, tokens),
    variantTerms: [...new Set(getVariants(text, tokens).map(getTerm))],
    nameVariantTerms: isName ? getNameVariants(tokens).map(getTerm) : []
  }
}

function createDocument ({ id, sortBucket, analyzedFields, facets }) {
  const values = { heading: [], alias: [], detail: [] }
  const terms = new Set()
  for (const { column, phraseTerms, variantTerms, nameVariantTerms } of analyzedFields) {
    if (phraseTerms.length === 0) continue
    values[column].push(phraseTerms.join(' '), ...variantTerms)
    values.detail.push(...nameVariantTerms)
    for (const term of phraseTerms) terms.add(term)
    for (const term of variantTerms) terms.add(term)
  }
  terms.delete(BOUNDARY_TERM)
  return {
    id,
    sortBucket,
    columns: {
      heading: values.heading.join(VALUE_SEPARATOR),
      alias: values.alias.join(VALUE_SEPARATOR),
      detail: values.detail.join(VALUE_SEPARATOR),
      facet: facets.join(' ')
    },
    terms: [...terms],
    nameTerms: []
  }
}

async function loadPersonDocuments (queryable, people) {
  const contentsById = await loadSourceContents(queryable, 'person', people.map((person) => person.id))
  return people.map((person) => {
    const { id, name, birthDate, deathDate } = person
    const { fields, facets } = contentsById.get(id)
    const analyzedFields = [...getPersonFields(person), ...fields].map(analyzeField)
    return {
      ...createDocument({
        id,
        sortBucket: getPersonBucket(person),
        analyzedFields,
        facets: [getExactTextFacet(name), getPersonFacet(id), ...getDateFacets(birthDate), ...getDateFacets(deathDate), ...facets]
      }),
      nameTerms: analyzedFields.filter((field) => field.isName).flatMap((field) => [...field.phraseTerms, ...field.variantTerms])
    }
  })
}

async function loadMemoryDocuments (queryable, memories) {
  const contentsById = await loadSourceContents(queryable, 'memory', memories.map((memory) => memory.id))
  const getPersonIds = (memory) => [...new Set([...memory.personIds, ...contentsById.get(memory.id).personIds])]
  const people = await selectRecords(queryable, 'person', [...new Set(memories.flatMap(getPersonIds))])
  const analyzedFieldsByPersonId = new Map(people.map((person) => [person.id, getParticipantFields(person).map(analyzeField)]))

  return [...memories].sort((memory, otherMemory) => memory.createdAt - otherMemory.createdAt).map((memory) => {
    const { id, title, type, date } = memory
    const { fields, facets } = contentsById.get(id)
    const personIds = getPersonIds(memory)
    return createDocument({
      id,
      sortBucket: getMemoryBucket(memory),
      analyzedFields: [
        ...[...getMemoryFields(memory), ...fields].map(analyzeField),
        ...personIds.flatMap((personId) => analyzedFieldsByPersonId.get(personId) ?? [])
      ],
      facets: [getExactTextFacet(title), getTypeFacet(type), ...personIds.map(getPersonFacet), ...getDateFacets(date), ...facets]
    })
  })
}

/**
 * @param {'person' | 'memory'} kind
 * @returns {Promise<SearchDocument[]>} The documents of those `ids` whose record exists.
 */
export async function loadDocuments (queryable, kind, ids) {
  const records = await selectRecords(queryable, kind, ids)
  return kind === 'person' ? loadPersonDocuments(queryable, records) : loadMemoryDocuments(queryable, records)
}
