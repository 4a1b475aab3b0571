import { createHash } from 'node:crypto'
import { cpSync, readFileSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { strFromU8, unzipSync } from 'fflate'
import { createAccountService } from '../../../src/services/account/accountService.js'
import { createNodeAdapters } from '../../adapters/nodeAdapters.js'
import { createNodeDatabase } from '../../adapters/nodeDatabase.js'
import { createNodeFiles } from '../../adapters/nodeFiles.js'
import { MARKER_TEXT } from '../../privacy/markers.js'
import { unlockDevice } from '../../testing/createTestDevice.js'
import { startRealServer } from '../../testing/startRealServer.js'
import { readLibraryContents } from '../readLibraryContents.js'

const FIXTURES_DIRECTORY = 'dev/formats/fixtures'

describe.each(readdirSync(FIXTURES_DIRECTORY))('the formats of %s', (fixtureName) => {
  const getPath = (name) => join(FIXTURES_DIRECTORY, fixtureName, name)
  const { email, scryptCost, keyStore, contents } = JSON.parse(readFileSync(getPath('account.json'), 'utf8'))
  const entities = Object.keys(contents.recordsByEntity)

  function extractFile (files, name) {
    const path = files.getUri('temporary', name)
    writeFileSync(path, gunzipSync(readFileSync(getPath(`${name}.gz`))))
    return path
  }

  async function openStoredPhone () {
    const adapters = createNodeAdapters()
    cpSync(getPath('localFiles'), adapters.files.getUri('media', ''), { recursive: true })
    for (const [name, value] of Object.entries(keyStore)) await adapters.keyStore.setItem(name, value)
    const database = createNodeDatabase(extractFile(adapters.files, 'local.sqlite'))
    const account = createAccountService({ ...adapters, database }, { startsBackgroundWork: false })
    await account.restoreSession()
    return account.getState().library
  }

  test("a phone's database and encrypted files open whole", async () => {
    expect(await readLibraryContents(await openStoredPhone(), entities)).toMatchObject(contents)
  })

  test("a phone's records are still found by search", async () => {
    const { search } = await openStoredPhone()
    await search.maintainIndex()

    expect((await search.searchPeople(MARKER_TEXT)).length).toBe(Object.keys(contents.recordsByEntity.person).length)
  })

  test("a server's database and files give a new device everything", async () => {
    const files = createNodeFiles()
    const mediaDirectory = files.getUri('media', '')
    cpSync(getPath('serverFiles'), mediaDirectory, { recursive: true })
    const server = await startRealServer({ dumpPath: extractFile(files, 'server.sql'), mediaDirectory })
    try {
      const { library } = await unlockDevice(server, { email, scryptCost })
      await library.sync.synchronize()

      expect(await readLibraryContents(library, entities)).toMatchObject(contents)
    } finally {
      await server.close()
    }
  })

  test('an export holds each file at the path that its record gives', () => {
    const entries = unzipSync(readFileSync(getPath('export.zip')))
    const mediaItems = JSON.parse(strFromU8(entries['records/media.json']))

    const hashEntries = mediaItems.map(({ id, files }) => [id, createHash('sha256').update(entries[files.content]).digest('hex')])

    expect(Object.fromEntries(hashEntries)).toEqual(contents.hashesByMediaId)
  })
})
