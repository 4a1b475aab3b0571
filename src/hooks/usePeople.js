import { PERSON_TOPICS } from './topics.js'
import { useLibraryPages } from './useLibraryPages.js'
import { useLibraryQuery } from './useLibraryQuery.js'

export function usePerson (id) {
  return useLibraryQuery({ key: ['person', id], topics: PERSON_TOPICS, load: ({ people }) => id && people.getPerson(id) })
}

export function usePeopleByIds (ids) {
  return useLibraryQuery({ key: ['peopleByIds', ids], topics: PERSON_TOPICS, load: ({ people }) => people.getPeople(ids), keepPrevious: true })
}

export function useCloseFamily (id) {
  return useLibraryQuery({ key: ['closeFamily', id], topics: PERSON_TOPICS, load: ({ relatives }) => relatives.listCloseFamily(id) })
}

export function useSelfPerson () {
  return useLibraryQuery({ key: ['selfPerson'], topics: PERSON_TOPICS, load: ({ people }) => people.getSelfPerson() })
}

export function useRecentPeople (limit) {
  return useLibraryQuery({ key: ['recentPeople', limit], topics: ['memory', ...PERSON_TOPICS], load: ({ people }) => people.listRecentPeople(limit) })
}

async function loadPeoplePage ({ collections, people, search }, { queryText, collectionId }, page) {
  if (queryText) return search.searchPeople(queryText, { ...page, filters: { collectionId } })
  if (!collectionId) return people.listPeople(page)
  return people.getPeople((await collections.listIds(collectionId, 'person')).reverse().slice(page.offset, page.offset + page.limit))
}

/** Pages through everyone from A to Z or, given a `queryText`, through its matches in rank order. */
export function usePeoplePages (queryText, { collectionId } = {}) {
  return useLibraryPages({
    key: ['peoplePages', queryText.trim(), collectionId],
    topics: PERSON_TOPICS,
    keepPrevious: true,
    load: (library, page) => loadPeoplePage(library, { queryText: queryText.trim(), collectionId }, page)
  })
}
