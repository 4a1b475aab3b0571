import { openLocalLibrary } from '../testing/openLocalLibrary.js'

/**
 * Opens a library that holds the people and memories of a search case file, under their given ids.
 * @param {{ people?: object[], memories?: object[], selfPersonId?: string }} contents
 */
export async function loadSearchLibrary ({ people = [], memories = [], selfPersonId }, adapters) {
  const library = await openLocalLibrary(adapters)
  const personEdits = await Promise.all(people.map(({ id, ...values }) =>
    library.people.createPersonEdits(id, { ...values, isSelf: id === selfPersonId })))
  await library.records.commit([...personEdits.flat(), ...memories.map(({ id, ...fields }) => ({ entity: 'memory', id, fields }))])
  return library
}
