import { getYear } from '../../domain/dates/calendarDate.js'
import { groupBy } from '../../domain/trees/multimap.js'
import { selectMemoryIdsOfPerson } from '../../storage/memoryPeople.js'

const MIN_MEMORY_COUNT_PER_YEAR = 5

export function createBookSources ({ database, directory, records, collections, media, memories, people, trees }) {
  const groupMemoriesByYear = async () => groupBy((await records.list('memory')).filter((memory) => getYear(memory.date)), (memory) => getYear(memory.date))

  async function loadPeopleContent (members) {
    const memoryIds = new Set()
    for (const { id } of members) {
      for (const memoryId of await selectMemoryIdsOfPerson(database, id)) memoryIds.add(memoryId)
    }
    const mediaByPersonId = await media.groupMediaByParent(members.map((person) => person.id))
    return { people: members.map((person) => ({ ...person, media: mediaByPersonId.get(person.id) })), memories: await memories.getMemories([...memoryIds]) }
  }

  const loadersByType = new Map(Object.entries({
    async tree (id) {
      const graph = await trees.getTreeGraph(id)
      return graph && { title: graph.tree.name, relations: graph.relations, ...await loadPeopleContent(graph.people) }
    },

    async person (id) {
      const person = await people.getPerson(id)
      return person && { title: person.name, ...await loadPeopleContent([person]) }
    },

    async collection (id) {
      const collection = directory.getCollection(id)
      return collection?.state === 'active' && { title: collection.details.name, memories: await collections.listMemories(id) }
    },

    async year (year) {
      const memoryRecords = (await groupMemoriesByYear()).get(Number(year))
      return memoryRecords && { title: `Our ${year}`, memories: await memories.getMemories(memoryRecords.map((memory) => memory.id)) }
    }
  }))

  return {
    /** @returns {Promise<import('../../domain/books/layoutBook.js').BookSource | null>} */
    async loadSource (type, id) {
      const content = await loadersByType.get(type)?.(id)
      return content ? { type, id, people: [], relations: [], ...content } : null
    },

    /** Returns the years that have enough memories for a book, latest first. */
    async listSuggestedYears () {
      return [...await groupMemoriesByYear()]
        .map(([year, memoryRecords]) => ({ year, memoryCount: memoryRecords.length }))
        .filter(({ memoryCount }) => memoryCount >= MIN_MEMORY_COUNT_PER_YEAR)
        .sort((suggestion, other) => other.year - suggestion.year)
    }
  }
}
