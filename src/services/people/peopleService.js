import { privateFieldsSchema } from '../../domain/entities/personNote.js'
import { person as personEntity } from '../../domain/entities/person.js'
import { KinleafError } from '../../domain/errors.js'
import { getLifeDateErrors } from '../../domain/personRules.js'
import { selectRecentPersonIds } from '../../storage/memoryPeople.js'
import { listRecords } from '../../storage/recordQueries.js'

/**
 * A Person record, with the private fields of its PersonNote, its portrait, its Access, and who it is to the user.
 * @typedef {import('../../storage/recordQueries.js').LibraryRecord & {
 *   isSelf: boolean, kinship: import('../../domain/kinship/findKinship.js').Kinship | null, portrait: import('../media/mediaService.js').Media | null
 * }} Person
 */

const PERSON_FIELD_NAMES = Object.keys(personEntity.schema.shape)
const PRIVATE_FIELD_NAMES = Object.keys(privateFieldsSchema.shape)
const EMPTY_PRIVATE_FIELDS = privateFieldsSchema.parse({})

function pickFields (values, names) {
  return Object.fromEntries(names.filter((name) => values[name] !== undefined).map((name) => [name, values[name]]))
}

function assertLifeDatesValid (values) {
  const fieldErrors = getLifeDateErrors(values)
  const fieldNames = Object.keys(fieldErrors)
  if (fieldNames.length > 0) throw new KinleafError('invalid_fields', `person has invalid fields: ${fieldNames}`, { fieldErrors })
}

export function createPeopleService ({ database, records, access, settings, kinship, createId, deriveId }) {
  // Every list of people needs this setting, so it is kept until a setting changes.
  let cache = {}
  records.subscribe(({ topics }) => {
    if (topics.includes('setting')) cache = {}
  })

  async function getSelfPersonId () {
    // A change during the read replaces `cache`, and must not receive this value.
    const currentCache = cache
    if (!('selfPersonId' in currentCache)) currentCache.selfPersonId = await settings.getSetting('selfPersonId')
    return currentCache.selfPersonId
  }

  // A PersonNote has a deterministic id, so it is cleared and never deleted.
  records.addDeletionRule('person', async (transaction, personIds) => {
    const notes = await listRecords(transaction, 'personNote', { parentIds: personIds })
    return notes.map((note) => ({ entity: 'personNote', id: note.id, fields: EMPTY_PRIVATE_FIELDS }))
  })

  /** @returns {Promise<Person[]>} */
  async function createPeople (personRecords) {
    if (personRecords.length === 0) return []
    const notes = await records.list('personNote', { parentIds: personRecords.map((record) => record.id) })
    const notesByPersonId = new Map(notes.map((note) => [note.personId, pickFields(note, PRIVATE_FIELD_NAMES)]))
    const selfPersonId = await getSelfPersonId()
    const portraits = await records.getMany('media', personRecords.flatMap((record) => record.coverMediaId ?? []))
    const portraitsById = new Map(portraits.map((portrait) => [portrait.id, portrait]))
    const kinships = selfPersonId ? await kinship.getKinships(selfPersonId, personRecords.map((record) => record.id)) : []
    return (await access.addAccess('person', personRecords)).map((record, index) => ({
      ...record,
      ...notesByPersonId.get(record.id) ?? EMPTY_PRIVATE_FIELDS,
      isSelf: record.id === selfPersonId,
      kinship: kinships[index] ?? null,
      portrait: portraitsById.get(record.coverMediaId) ?? null
    }))
  }

  const getPeople = async (ids) => createPeople(await records.getMany('person', ids))
  const getPerson = async (id) => (await getPeople([id]))[0] ?? null

  /** Returns the edits that write `values` to the Person `id` and its PersonNote, to commit together with others. */
  async function createPersonEdits (id, values, originalPerson) {
    // A viewer of a shared person can still keep private notes about them.
    const edits = originalPerson?.canEdit === false ? [] : [{ entity: 'person', id, fields: pickFields(values, PERSON_FIELD_NAMES), baseFields: originalPerson }]
    const privateFields = pickFields(values, PRIVATE_FIELD_NAMES)
    // Only notes with content, now or before, need a record.
    const hasContent = (fields) => PRIVATE_FIELD_NAMES.some((name) => fields?.[name]?.length > 0)
    if (hasContent(privateFields) || hasContent(originalPerson)) {
      const baseFields = originalPerson && { ...originalPerson, personId: id }
      edits.push({ entity: 'personNote', id: await deriveId('personNote', id), fields: { ...privateFields, personId: id }, baseFields })
    }
    if (values.isSelf !== undefined && values.isSelf !== (originalPerson?.isSelf ?? false)) {
      edits.push(await settings.createSettingEdit('selfPersonId', values.isSelf ? id : null))
    }
    return edits
  }

  return {
    getPeople,
    getPerson,
    createPersonEdits,
    countPeople: () => records.count('person'),

    /** Returns people from A to Z. @param {{ limit?: number, offset?: number }} [page] */
    listPeople: async (page) => createPeople(await records.list('person', page)),

    async getSelfPerson () {
      return getPerson(await getSelfPersonId())
    },

    /** Returns the people in the latest memories, then others from A to Z. The user is left out. */
    async listRecentPeople (limit) {
      const otherRecords = await records.list('person', { limit: limit + 1 })
      const ids = new Set([...await selectRecentPersonIds(database), ...otherRecords.map((record) => record.id)])
      return (await getPeople([...ids])).filter((person) => !person.isSelf).slice(0, limit)
    },

    /**
     * Creates a person, or updates `originalPerson` with the values that differ from it.
     * A person who was deleted meanwhile is created again, so nothing typed is lost.
     * @param {Partial<Person>} values
     * @param {Person} [originalPerson]
     * @returns {Promise<string>} The person's id. Rejects with `invalid_fields`.
     */
    async savePerson (values, originalPerson) {
      const allValues = { ...originalPerson, ...values }
      assertLifeDatesValid(allValues)
      const isUpdate = originalPerson && await records.get('person', originalPerson.id)
      const id = isUpdate ? originalPerson.id : createId()
      await records.commit(await createPersonEdits(id, allValues, isUpdate ? originalPerson : undefined))
      return id
    },

    /** The person's memories are kept. */
    deletePerson: (id) => records.commit([{ entity: 'person', id, isDeleted: true }])
  }
}
