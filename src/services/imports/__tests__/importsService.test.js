import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { createPhotoAsset } from '../../../../dev/testing/createAssets.js'
import { signUpDevice } from '../../../../dev/testing/createTestDevice.js'
import { FAMILY_LINES, createGedcomText } from '../../../../dev/testing/gedcomFiles.js'
import { addMember } from '../../../../dev/testing/sharing.js'
import { importGedcom } from '../../../domain/gedcom/importGedcom.js'
import { withOpenFile } from '../../media/fileStore.js'

const openLibrary = async (adapters) => (await signUpDevice(createFakeServer(), { adapters })).library

async function importLines ({ imports }, lines, tree = { name: 'Ek' }) {
  return imports.saveImport({ ...await imports.addMatches(importGedcom(Buffer.from(createGedcomText(lines)))), tree })
}

const createNamesakeLines = (count) => Array.from({ length: count }, (_, index) => [`0 @I${index}@ INDI`, '1 NAME Anna']).flat()

test('saves the people, their notes and their relations in a new tree', async () => {
  const library = await openLibrary()
  const { treeId } = await importLines(library, FAMILY_LINES)
  const { people, relations } = await library.trees.getTreeGraph(treeId)
  expect([people.length, relations.length]).toEqual([4, 5])
  expect(people).toContainEqual(expect.objectContaining({ notes: 'Kept bees.' }))
})

test('makes the first person the root of a new tree', async () => {
  const library = await openLibrary()
  const { rootPersonId } = await library.trees.getTree((await importLines(library, FAMILY_LINES)).treeId)
  expect(await library.people.getPerson(rootPersonId)).toMatchObject({ name: 'Anders Ek', birthDate: 'about 1890' })
})

test('adds nothing when the same file is imported twice', async () => {
  const library = await openLibrary()
  const { treeId } = await importLines(library, FAMILY_LINES)
  expect(await importLines(library, FAMILY_LINES, { id: treeId })).toMatchObject({ addedCount: 0, matchedCount: 4, warnings: [] })
  expect(await library.records.count('relation')).toBe(5)
})

test('adds nobody when the same contacts are imported twice', async () => {
  const contacts = [{ id: 'a', name: 'Anna' }, { id: 'b', name: 'Anna' }]
  const { imports, people } = await openLibrary({ contacts: { listContacts: async () => ({ contacts }) } })
  await imports.saveImport({ ...await imports.readContacts(), tree: null })
  await imports.saveImport({ ...await imports.readContacts(), tree: null })
  expect(await people.countPeople()).toBe(2)
})

test('fills in the blanks of a match and keeps what the user wrote', async () => {
  const library = await openLibrary()
  const id = await library.people.savePerson({ name: 'Anders Ek', birthDate: '1890-01-05', notes: 'Mine' })
  await importLines(library, FAMILY_LINES)
  expect(await library.people.getPerson(id)).toMatchObject({ birthDate: '1890-01-05', notes: 'Mine', birthPlace: 'Falun' })
})

test('continues without duplicates after a cancellation', async () => {
  const library = await openLibrary()
  const unsubscribe = library.imports.job.subscribe(({ progress }) => progress > 0 && library.imports.cancelImport())
  expect(await importLines(library, createNamesakeLines(150))).toMatchObject({ isCancelled: true, addedCount: 100, treeId: null })
  unsubscribe()
  expect(await importLines(library, createNamesakeLines(150))).toMatchObject({ isCancelled: false, addedCount: 50 })
})

test('reports a link that the existing tree refuses', async () => {
  const library = await openLibrary()
  const createLines = (parent, child) => ['0 @A@ INDI', '1 NAME Ada', '0 @B@ INDI', '1 NAME Bo', '0 @F@ FAM', `1 HUSB ${parent}`, `1 CHIL ${child}`]
  const { treeId } = await importLines(library, createLines('@A@', '@B@'))
  const { warnings } = await importLines(library, createLines('@B@', '@A@'), { id: treeId })
  expect(warnings).toEqual([{ code: 'link_refused', message: 'Bo isn’t linked as Ada’s parent, because that would make someone their own ancestor.' }])
})

test('saves a contact whose photo cannot be read', async () => {
  const { imports, adapters } = await openLibrary()
  const people = [{ id: 'a', name: 'Ida', photoUri: adapters.files.getUri('temporary', 'missing.jpg') }]
  expect(await imports.saveImport({ people, relations: [], tree: null })).toMatchObject({ addedCount: 1, warnings: [{ code: 'photo_omitted' }] })
})

test('shares a file whose people all match the library', async () => {
  let sharedBytes
  const shareFile = async ({ uri }) => { sharedBytes = await withOpenFile(library.adapters.files.openReader(uri), (reader) => reader.read(reader.byteCount)) }
  const library = await openLibrary({ fileExport: { shareFile } })
  await library.imports.shareGedcom((await importLines(library, createNamesakeLines(2))).treeId)
  const { people } = await library.imports.addMatches(importGedcom(sharedBytes))
  expect(people.map(({ match }) => match?.name)).toEqual(['Anna', 'Anna'])
})

describe('with a match that the user can only view', () => {
  let viewer
  let match

  beforeEach(async () => {
    const server = createFakeServer()
    const { library: owner } = await signUpDevice(server)
    viewer = (await signUpDevice(server)).library
    const { treeId } = await owner.imports.saveImport({ people: [{ id: 'a', name: 'Ida' }], relations: [], tree: { name: 'Ek' } })
    await addMember(owner, await owner.collections.shareTree(treeId), viewer, 'viewer')
    await viewer.sync.synchronize();
    [match] = await viewer.people.listPeople()
  })

  test('saves the other people', async () => {
    const people = [{ id: 'a', name: 'Ida', match }, { id: 'b', name: 'Bo' }]
    expect(await viewer.imports.saveImport({ people, relations: [], tree: null })).toMatchObject({ addedCount: 1, matchedCount: 1 })
  })

  test('leaves out the portrait', async () => {
    const people = [{ id: 'a', name: 'Ida', notes: 'Mine', photoUri: (await createPhotoAsset(viewer)).uri, match }]
    await viewer.imports.saveImport({ people, relations: [], tree: null })
    expect(await viewer.people.getPerson(match.id)).toMatchObject({ portrait: null })
  })

  test('keeps the notes in the vault when the tree is shared', async () => {
    const { treeId } = await viewer.imports.saveImport({ people: [{ id: 'b', name: 'Bo' }], relations: [], tree: { name: 'Berg' } })
    await viewer.collections.shareTree(treeId)
    await viewer.sync.synchronize()
    await viewer.imports.saveImport({ people: [{ id: 'a', name: 'Ida', notes: 'Mine', match }], relations: [], tree: { id: treeId } })
    expect(await viewer.records.list('personNote')).toMatchObject([{ notes: 'Mine', collectionId: null }])
  })
})
