// Usage: node dev/formats/writeFixture.js NAME
// Stores one account in today's formats under dev/formats/fixtures/NAME. A fixture is never written again: every later release must open it.
import { execFileSync } from 'node:child_process'
import { copyFile, cp, mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { startDevServer } from '../../server/dev/startDevServer.js'
import { ENTITIES } from '../../src/domain/entities/index.js'
import { createNodeDatabase } from '../adapters/nodeDatabase.js'
import { createNodeFiles } from '../adapters/nodeFiles.js'
import { MARKER_WRITERS } from '../privacy/markers.js'
import { signUpDevice } from '../testing/createTestDevice.js'
import { readLibraryContents } from './readLibraryContents.js'

const SCRYPT_COST = 2 ** 17

const directory = join('dev/formats/fixtures', process.argv[2])
await mkdir(directory)

const server = await startDevServer()
const databasePath = createNodeFiles().getUri('temporary', 'local.sqlite')
const { adapters, email, library } = await signUpDevice(server, { scryptCost: SCRYPT_COST, adapters: { database: createNodeDatabase(databasePath) } })
for (const writeMarkers of MARKER_WRITERS) await writeMarkers(library, server)
await library.sync.synchronize()
await library.uploads.uploadQueuedFiles()

const keyStore = Object.fromEntries(await Promise.all(['session', 'vaultKey', 'databaseKey'].map(async (name) => [name, await adapters.keyStore.getItem(name)])))
const contents = await readLibraryContents(library, Object.keys(ENTITIES))
await writeFile(join(directory, 'account.json'), `${JSON.stringify({ email, scryptCost: SCRYPT_COST, keyStore, contents }, null, 1)}\n`)
await writeFile(join(directory, 'local.sqlite.gz'), gzipSync(await readFile(databasePath)))
await cp(adapters.files.getUri('media', ''), join(directory, 'localFiles'), { recursive: true })
await library.export.exportLibrary({ saveArchive: ({ uri }) => copyFile(uri, join(directory, 'export.zip')) })

const dumpOptions = ['--no-owner', '--no-privileges', '--exclude-schema=graphile_worker', '--exclude-table-data=rate_limit']
await writeFile(join(directory, 'server.sql.gz'), gzipSync(execFileSync('pg_dump', ['--dbname', server.databaseUrl, ...dumpOptions])))
await cp(server.mediaDirectory, join(directory, 'serverFiles'), { recursive: true })
await library.close()
await server.close()
