import { randomBytes } from 'node:crypto'
import { readFileSync, readdirSync } from 'node:fs'
import { strFromU8, unzipSync } from 'fflate'
import { createFakeServer } from '../../../../dev/fakeServer/index.js'
import { MARKER_WRITERS } from '../../../../dev/privacy/markers.js'
import { createAsset, savePhotoMemory } from '../../../../dev/testing/createAssets.js'
import { signUpDevice, unlockDevice } from '../../../../dev/testing/createTestDevice.js'
import { ENTITIES } from '../../../domain/entities/index.js'

let server
let device
let library

async function exportLibrary (exportedLibrary = library, options) {
  const parts = []
  const result = await exportedLibrary.export.exportLibrary({ saveArchive: async ({ uri }) => { parts.push(unzipSync(readFileSync(uri))) }, ...options })
  const entries = Object.assign({}, ...parts)
  return { ...result, parts, entries, readText: (path) => strFromU8(entries[path]), readJson: (path) => JSON.parse(strFromU8(entries[path])) }
}

beforeEach(async () => {
  server = createFakeServer()
  device = await signUpDevice(server)
  library = device.library
})

test('holds every record of every feature', async () => {
  for (const writeMarkers of MARKER_WRITERS) await writeMarkers(library, server)

  const { readJson } = await exportLibrary()

  for (const entity of Object.keys(ENTITIES)) {
    const storedRecords = await library.records.list(entity)
    const expectedRecords = storedRecords.map(({ files, value, ...record }) => value?.keys ? record : { ...record, ...entity === 'setting' && { value } })
    expect(readJson(`records/${entity}.json`)).toMatchObject(expectedRecords)
  }
})

test('holds each file byte for byte', async () => {
  const videoBytes = randomBytes(2_500_000)
  const video = await library.media.createDraft(await createAsset(library, videoBytes, { kind: 'video', mimeType: 'video/mp4' }))
  await library.memories.saveMemory({ media: [video] })

  const { entries, readJson } = await exportLibrary()

  expect(videoBytes.equals(entries[readJson('records/media.json')[0].files.content])).toBe(true)
})

test('holds no key', async () => {
  const { media: [photo] } = await savePhotoMemory(library)
  const { keys: [collectionKey] } = await library.collectionSync.trust.getCollectionKeys(await library.collections.createCollection({ name: 'Summers' }))

  const { readText } = await exportLibrary()

  expect(readText('records/media.json')).not.toContain(photo.files.content.key)
  expect(readText('records/setting.json')).not.toContain(collectionKey)
})

test('writes a memory as Markdown under a safe name', async () => {
  const id = await library.memories.saveMemory({ title: '../Tea: <b>', date: '1988-05-04', body: 'It **rained**.' })

  const { readText } = await exportLibrary()

  expect(readText(`memories/1988/Tea   b ${id.slice(0, 8)}.md`)).toMatch(/^# \.\.\/Tea: \\<b\\>\n\n.*1988\n\nIt \*\*rained\*\*\.\n$/)
})

test('writes a tree as GEDCOM', async () => {
  const id = await library.trees.createTree({ name: 'Lind', rootPersonId: await library.people.savePerson({ name: 'Rosa Lind' }) })

  expect((await exportLibrary()).readText(`trees/Lind ${id.slice(0, 8)}.ged`)).toContain('1 NAME Rosa')
})

test('lists a file that is not on an offline phone', async () => {
  const { media: [photo] } = await savePhotoMemory(library)
  await library.sync.synchronize()
  const tablet = await unlockDevice(server, { email: device.email })
  await tablet.library.sync.synchronize()
  tablet.adapters.network.setOnline(false)

  const { readJson } = await exportLibrary(tablet.library)

  expect(readJson('manifest.json').missingFiles).toMatchObject([{ mediaId: photo.id, reason: 'network_unreachable' }])
})

test("continues in another archive past ZIP's limits", async () => {
  const { entries } = await exportLibrary()

  const splitExport = await exportLibrary(library, { limits: { byteCount: Infinity, entryCount: 5 } })

  expect(splitExport.parts.length).toBeGreaterThan(1)
  expect(Object.keys(splitExport.entries)).toEqual(Object.keys(entries))
})

test('leaves no decrypted archive after it is cancelled', async () => {
  await expect(exportLibrary(library, { signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'cancelled' })

  expect(readdirSync(library.adapters.files.getUri('temporary', ''))).toEqual([])
})
