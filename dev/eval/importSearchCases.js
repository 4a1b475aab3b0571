/**
 * Writes the people, memories and relations of a search case file to `library`, under their given ids.
 * @param {{ people?: object[], memories?: object[], relations?: object[], selfPersonId?: string }} cases
 */
export async function importSearchCases (library, { people = [], memories = [], relations = [], selfPersonId }) {
  const personEdits = await Promise.all(people.map(({ id, ...values }) =>
    library.people.createPersonEdits(id, { ...values, isSelf: id === selfPersonId })))
  await library.records.commit([...personEdits.flat(), ...memories.map(({ id, ...fields }) => ({ entity: 'memory', id, fields }))])
  if (relations.length > 0) await library.trees.addToTree(await library.trees.createTree({ name: 'Search cases' }), { relations })
}
