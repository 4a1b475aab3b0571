import { isCloseKinship, sortCloseFamily } from '../../domain/kinship/closeFamily.js'
import { createKinshipResolver } from './kinshipResolver.js'

/** Joins kinship to people and to search. The people service itself depends on the kinship service, so this comes after both. */
export function createRelativesService (library) {
  const { kinship: kinshipService, people, search } = library
  search.addPersonResolver(createKinshipResolver(library))

  return {
    /** @returns {Promise<import('../../domain/kinship/closeFamily.js').CloseRelative[]>} */
    async listCloseFamily (personId) {
      const relatives = (await kinshipService.listRelatives(personId, { upCount: 1, downCount: 1 })).filter(({ kinship }) => isCloseKinship(kinship))
      const relativesById = new Map(relatives.map(({ personId: id, ...relative }) => [id, relative]))
      return sortCloseFamily((await people.getPeople([...relativesById.keys()])).map((person) => ({ person, ...relativesById.get(person.id) })))
    }
  }
}
