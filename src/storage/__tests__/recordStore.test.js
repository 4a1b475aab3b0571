import { createNodeDatabase } from '../../../dev/adapters/nodeDatabase.js'
import { openDatabase } from '../database.js'
import { selectPendingRows } from '../recordRows.js'
import { createRecordStore } from '../recordStore.js'

async function createStore ({ projections = [] } = {}) {
  const database = await openDatabase(await createNodeDatabase().open())
  const records = createRecordStore({ database, userId: 'maja', getCurrentTime: () => 1000, getRole: () => 'owner', projections })
  const storeRows = (rows) => database.transaction((transaction) => records.writeRows(transaction, rows))
  return { database, records, storeRows }
}

const createEdit = (fields, id = 'rosa') => ({ entity: 'person', id, fields })

const createSyncedRow = ({ id, name, ownerId = 'nils', updatedAt = 1 }) =>
  ({ entity: 'person', id, logicalId: 'rosa', ownerId, collectionId: 'family', updatedAt, version: 1, isPending: false, fields: { name } })

test('writes nothing if one edit of a commit is invalid', async () => {
  const { records } = await createStore()

  await expect(records.commit([createEdit({ name: 'Rosa' }), createEdit({ name: '' }, 'erik')])).rejects.toThrow('invalid fields')

  expect(await records.count('person')).toBe(0)
})

test('rolls the record back if a projection fails', async () => {
  const { records } = await createStore({ projections: [{ entities: ['person'], applyChanges: () => Promise.reject(new Error('disk full')) }] })

  await expect(records.commit([createEdit({ name: 'Rosa' })])).rejects.toThrow('disk full')

  expect(await records.get('person', 'rosa')).toBeNull()
})

test('advances updatedAt even if the clock does not', async () => {
  const { records } = await createStore()
  await records.commit([createEdit({ name: 'Rosa' })])

  await records.commit([createEdit({ name: 'Rosa Lind' })])

  expect((await records.get('person', 'rosa')).updatedAt).toBe(1001)
})

test('ignores an edit that changes nothing', async () => {
  const { records } = await createStore()
  await records.commit([createEdit({ name: 'Rosa' })])

  await records.commit([createEdit({ name: 'Rosa' })])

  expect((await records.get('person', 'rosa')).updatedAt).toBe(1000)
})

test('keeps a field that a later release wrote', async () => {
  const { records } = await createStore()
  await records.commit([createEdit({ name: 'Rosa', shoeSize: 38 })])

  await records.commit([createEdit({ name: 'Rosa Lind' })])

  expect((await records.get('person', 'rosa')).shoeSize).toBe(38)
})

test('shows the newest of two copies', async () => {
  const { records, storeRows } = await createStore()

  await storeRows([createSyncedRow({ id: 'copy1', name: 'Newer', updatedAt: 2 }), createSyncedRow({ id: 'copy2', name: 'Older' })])

  expect(await records.list('person')).toMatchObject([{ id: 'rosa', name: 'Newer' }])
})

test("shows the user's own record before a newer copy", async () => {
  const { records, storeRows } = await createStore()

  await storeRows([createSyncedRow({ id: 'rosa', name: 'Own', ownerId: 'maja' }), createSyncedRow({ id: 'copy', name: 'Copy', updatedAt: 2 })])

  expect(await records.list('person')).toMatchObject([{ name: 'Own' }])
})

test('applies an edit to each copy', async () => {
  const { database, records, storeRows } = await createStore()
  await storeRows([createSyncedRow({ id: 'rosa', name: 'Rosa' }), createSyncedRow({ id: 'copy', name: 'Rosa' })])

  await records.commit([createEdit({ name: 'Rosa Lind' })])

  expect((await selectPendingRows(database, 10)).map((row) => row.fields.name)).toEqual(['Rosa Lind', 'Rosa Lind'])
})
