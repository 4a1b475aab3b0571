/**
 * A Memory record, with its media, its Access, and those of its people whom the user can read. `guestNames` names the others, in a memory that someone else shared.
 * @typedef {import('../../storage/recordQueries.js').LibraryRecord & import('../sharing/accessService.js').Access & { guestNames: string[], people: import('../people/peopleService.js').Person[], media: import('../media/mediaService.js').Media[] }} Memory
 */

/** Returns the `personNames` of a shared memory. A name that only another member can read stays as it was. */
export function getPersonNames (personIds, people, previousNames = {}) {
  const namesById = { ...previousNames, ...Object.fromEntries(people.map((person) => [person.id, person.name])) }
  return Object.fromEntries(personIds.filter((id) => namesById[id]).map((id) => [id, namesById[id]]))
}

export function createMemoriesService ({ records, access, people, media, reminders, clock, userId, createId }) {
  /** @returns {Promise<Memory[]>} */
  async function createMemories (memoryRecords) {
    const personIds = [...new Set(memoryRecords.flatMap((record) => record.personIds))]
    const peopleById = new Map((await people.getPeople(personIds)).map((person) => [person.id, person]))
    const mediaByMemoryId = await media.groupMediaByParent(memoryRecords.map((record) => record.id))
    return (await access.addAccess('memory', memoryRecords)).map((record) => ({
      ...record,
      people: record.personIds.map((id) => peopleById.get(id)).filter(Boolean),
      guestNames: record.ownerId === userId ? [] : record.personIds.flatMap((id) => peopleById.has(id) ? [] : record.personNames?.[id] ?? []),
      media: mediaByMemoryId.get(record.id)
    }))
  }

  const getMemories = async (ids) => createMemories(await records.getMany('memory', ids))

  return {
    getMemories,
    getMemory: async (id) => (await getMemories([id]))[0] ?? null,
    countMemories: () => records.count('memory'),

    /** Returns memories newest first, undated last. @param {{ limit?: number, offset?: number }} [page] */
    listMemories: async (page) => createMemories(await records.list('memory', { ...page, isDescending: true })),

    /**
     * Creates a memory, or updates `originalMemory` with the values that differ from it.
     * A memory that was deleted meanwhile is created again, so nothing typed is lost.
     * @param {{ type: string, title: string, body: string, date: string | null, personIds: string[], media?: Memory['media'], reminder?: { date: string, time: string } | null }} values
     * @param {Memory} [originalMemory]
     * @returns {Promise<string>} The memory's id. Rejects with `invalid_fields` or `media_count_exceeded`.
     */
    async saveMemory ({ media: mediaItems, reminder, ...values }, originalMemory) {
      const isUpdate = originalMemory && await records.get('memory', originalMemory.id)
      if (originalMemory?.personNames && values.personIds) {
        values.personNames = getPersonNames(values.personIds, await people.getPeople(values.personIds), originalMemory.personNames)
      }
      const edit = isUpdate
        ? { id: originalMemory.id, fields: values, baseFields: originalMemory }
        : { id: createId(), fields: { ...values, createdAt: clock.getCurrentTime() } }
      const mediaEdits = mediaItems ? await media.createMemoryMediaEdits(edit.id, mediaItems, originalMemory?.media) : []
      const reminderEdits = reminder === undefined ? [] : [await reminders.createScheduleEdit(edit.id, reminder)]
      await records.commit([{ entity: 'memory', ...edit }, ...mediaEdits, ...reminderEdits])
      return edit.id
    },

    deleteMemory: (id) => records.commit([{ entity: 'memory', id, isDeleted: true }])
  }
}
