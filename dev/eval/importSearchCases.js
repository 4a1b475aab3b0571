/**
 * Writes the people and memories of a search case file to `library`, under their given ids.
 * @param {{ people?: object[], memories?: object[], selfPersonId?: string }} cases
 */
export async function importSearchCases (library, { people = [], memories = [], selfPersonId }) {
  const personEdits = await Promise.all(people.map(({ id, ...values }) =>
    library.people.createPersonEdits(id, { ...values, isSelf: id === selfPersonId })))
  await library.records.commit([...personEdits.flat(), ...memories.map(({ id, ...fields }) => ({ entity: 'memory', id, fields }))])
}
