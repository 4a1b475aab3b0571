import { getYear } from '../../domain/dates/calendarDate.js'
import { groupBy } from '../../domain/trees/multimap.js'
import { selectTimelineMemories } from '../../storage/memoryTimeline.js'

const MIN_MEMORY_COUNT_PER_YEAR = 5
/** A tilde sorts after every sort key, and SQLite reads a negative limit as none. */
const WHOLE_TIMELINE = { beforeSortKey: '~', limit: -1 }

export function createBookSources ({ database, directory, records, collections, media, memories, people, trees }) {
  const groupMemoriesByYear = async () => groupBy((await records.list('memory')).filter((memory) => getYear(memory.date)), (memory) => getYear(memory.date))

  async function loadPeopleContent (members) {
    const personIds = members.map((person) => person.id)
    const memoryRows = await selectTimelineMemories(database, { personIds, ...WHOLE_TIMELINE })
    const mediaByPersonId = await media.groupMediaByParent(personIds)
    return { people: members.map((person) => ({ ...person, media: mediaByPersonId.get(person.id) })), memories: await memories.getMemories(memoryRows.map((row) => row.id)) }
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
