import { openLocalLibrary } from '../../../../dev/testing/openLocalLibrary.js'
import { parseFamily, saveFamily } from '../../../../dev/testing/parseFamily.js'

let library, trees, treeId

const listMemberNames = async () => (await trees.getTreeGraph(treeId)).people.map((person) => person.name).sort()
const listRelations = async () => (await trees.getTreeGraph(treeId)).relations
const addRelations = (text) => trees.addToTree(treeId, { relations: parseFamily(text).relations })

beforeEach(async () => {
  library = await openLocalLibrary()
  trees = library.trees
  treeId = await saveFamily(library, 'Anna+Bo>Cy Di')
})

afterEach(() => library.close())

test('a refusal names the people involved', async () => {
  await expect(addRelations('Di>Cy')).rejects.toMatchObject({ code: 'relation_parent_limit', personNames: ['Cy', 'Anna', 'Bo'] })
})

test('a refused relation does not create its new person', async () => {
  await expect(trees.addToTree(treeId, { newPeople: [{ id: 'Ed', name: 'Ed' }], relations: parseFamily('Ed>Cy').relations })).rejects.toThrow()

  expect(await library.people.getPerson('Ed')).toBeNull()
})

test('deleting a person removes their relations', async () => {
  await library.people.deletePerson('Bo')

  expect(await library.records.list('relation')).toMatchObject([{ fromPersonId: 'Anna', toPersonId: 'Cy' }])
})

test('deleting the root person clears the root', async () => {
  await trees.setRootPerson(treeId, 'Bo')
  await library.people.deletePerson('Bo')

  expect((await trees.getTree(treeId)).rootPersonId).toBeNull()
})

test('deleting a tree keeps only its people', async () => {
  await trees.deleteTree(treeId)

  expect(await Promise.all(['person', 'treeNode', 'relation'].map(library.records.count))).toEqual([4, 0, 0])
})

test('a relation to a deleted parent does not count towards the limit', async () => {
  await library.people.deletePerson('Bo')
  await library.records.commit([{ entity: 'relation', id: 'stale', fields: { treeId, kind: 'parent', fromPersonId: 'Bo', toPersonId: 'Cy' } }])

  await addRelations('Di>Cy')

  expect(await library.records.get('relation', 'stale')).toBeNull()
})

test('undo restores a removed person with their relations', async () => {
  await trees.undoChange(await trees.removePerson(treeId, 'Cy'))

  expect(await listRelations()).toHaveLength(3)
})

test('undo deletes a person whom the change created', async () => {
  await trees.undoChange(await trees.addToTree(treeId, { newPeople: [{ id: 'Ed', name: 'Ed' }] }))

  expect(await library.people.countPeople()).toBe(4)
})

test('undo refuses to restore a relation that would now form a cycle', async () => {
  const change = await trees.removePerson(treeId, 'Cy')
  await addRelations('Cy>Anna')

  await expect(trees.undoChange(change)).rejects.toMatchObject({ code: 'relation_cycle' })
})

test('a person with two nodes is a member once', async () => {
  await library.records.commit([{ entity: 'treeNode', id: 'second', fields: { treeId, personId: 'Di' } }])

  expect(await listMemberNames()).toEqual(['Anna', 'Bo', 'Cy', 'Di'])
})

test('refuses a marriage that ends before it starts', async () => {
  const { id } = (await listRelations()).find(({ kind }) => kind === 'spouse')

  await expect(trees.updateRelation(treeId, id, { startDate: '1990', endDate: '1980' })).rejects.toMatchObject({ fieldErrors: { endDate: expect.any(String) } })
})

test("new records take the tree's collection", async () => {
  await library.directory.replaceCollections([{ id: 'collection', role: 'editor', state: 'active', problem: null, details: { name: 'Shared' } }])
  await library.records.commit([{ entity: 'tree', id: 'shared', collectionId: 'collection', fields: { name: 'Shared' } }])

  await trees.addToTree('shared', { newPeople: parseFamily('Ed Flo').people, relations: parseFamily('Ed+Flo').relations })

  const { people, nodes, relations } = await trees.getTreeGraph('shared')
  expect([...people, ...nodes, ...relations].map((record) => record.collectionId)).toEqual(Array(5).fill('collection'))
})
