import { createNodeAdapters } from '../../../../dev/adapters/nodeAdapters.js'
import { INDEX_VERSION, REBUILD_STATE_NAME, runRebuildStep } from '../../../search/indexing/maintenance.js'
import { writeDeviceState } from '../../../storage/deviceState.js'
import { openSearchLibrary } from './openSearchLibrary.js'

const FAMILY = { people: [{ id: 'rosa', name: 'Rosa Lind' }], memories: [{ id: 'walk', title: 'Zebra crossing', body: 'Quokka', personIds: ['rosa'] }] }
const MANY_MEMORIES = Array.from({ length: 450 }, (_, index) => ({ id: `memory${index}`, title: 'Lake' }))

/** Returns every value of every search table, FTS5's own storage included. */
async function dumpSearchTables (database) {
  const tables = await database.all("SELECT name FROM sqlite_schema WHERE type = 'table' AND name LIKE 'search%'")
  const rows = (await Promise.all(tables.map(({ name }) => database.all(`SELECT * FROM ${name}`)))).flat()
  return rows.flatMap(Object.values).map((value) => value instanceof Uint8Array ? Buffer.from(value).toString('latin1') : value).join()
}

async function openOutdatedLibrary (adapters) {
  const opened = await openSearchLibrary({ memories: MANY_MEMORIES }, adapters)
  await writeDeviceState(opened.library.database, REBUILD_STATE_NAME, { version: INDEX_VERSION - 1, pendingKinds: [] })
  return opened
}

test('finds a person’s memories by the new name after a rename', async () => {
  const { library, findIds } = await openSearchLibrary(FAMILY)

  await library.people.savePerson({ name: 'Rosa Holm' }, await library.people.getPerson('rosa'))

  expect([await findIds('holm'), await findIds('lind')]).toEqual([['rosa', 'walk'], []])
})

test('finds a memory by a person who arrives after it', async () => {
  const { library, findIds } = await openSearchLibrary({ memories: FAMILY.memories })

  await library.records.commit([{ entity: 'person', id: 'rosa', fields: { name: 'Rosa' } }])

  expect(await findIds('rosa')).toEqual(['rosa', 'walk'])
})

test('rolls the index back with a failed transaction', async () => {
  const { library, findIds } = await openSearchLibrary(FAMILY)

  await expect(library.database.transaction(async (transaction) => {
    await library.records.writeEdits(transaction, [{ entity: 'memory', id: 'walk', isDeleted: true }])
    throw new Error('disk is full')
  })).rejects.toThrow('disk is full')

  expect(await findIds('zebra')).toEqual(['walk'])
})

test('suggests no word of a deleted memory', async () => {
  const { library } = await openSearchLibrary(FAMILY)

  await library.memories.deleteMemory('walk')

  expect(await library.database.all('SELECT term FROM search_term')).toEqual([{ term: 'lind' }, { term: 'rosa' }])
})

test('keeps no byte of deleted text after compaction', async () => {
  const { library } = await openSearchLibrary({ ...FAMILY, memories: [...FAMILY.memories, ...MANY_MEMORIES] })
  await library.search.maintainIndex()
  await library.memories.deleteMemory('walk')
  expect(await dumpSearchTables(library.database)).toMatch(/uokka/)

  await library.search.maintainIndex()

  expect(await dumpSearchTables(library.database)).not.toMatch(/ebra|uokka/)
})

test('reports progress while it rebuilds an outdated index', async () => {
  const { library } = await openOutdatedLibrary()
  const indexedCounts = new Set()
  library.search.indexStatus.subscribe(({ rebuildProgress }) => indexedCounts.add(rebuildProgress?.indexedCount))

  await library.search.maintainIndex()

  expect([...indexedCounts]).toEqual([0, 200, 400, 450, undefined])
})

test('resumes an interrupted rebuild where it stopped', async () => {
  const adapters = createNodeAdapters()
  const { library: interruptedLibrary } = await openOutdatedLibrary(adapters)
  await interruptedLibrary.database.transaction(runRebuildStep)
  await interruptedLibrary.database.transaction(runRebuildStep)
  await interruptedLibrary.close()
  const { library } = await openSearchLibrary({}, adapters)

  expect(await library.database.transaction(runRebuildStep)).toEqual({ indexedCount: 400, totalCount: 450 })
})

test('indexes the edits that are made during a rebuild', async () => {
  const { library } = await openOutdatedLibrary()
  await library.database.transaction(runRebuildStep)
  await library.database.transaction(runRebuildStep)
  await library.records.commit(['memory0', 'memory99'].map((id) => ({ entity: 'memory', id, isDeleted: true })))

  await library.search.maintainIndex()

  expect((await library.search.search('lake')).totalCount).toBe(448)
})
