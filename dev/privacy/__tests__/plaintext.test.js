import { execFileSync } from 'node:child_process'
import axios from 'axios'
import { createMemoryStore } from '../../adapters/memoryStore.js'
import { signUpDevice } from '../../testing/createTestDevice.js'
import { startRealServer } from '../../testing/startRealServer.js'
import { MARKER_DATES, MARKER_TEXT, MARKER_WRITERS } from '../markers.js'

const PASSPHRASE = `${MARKER_TEXT} is the passphrase`

/** Returns `marker` as text, as the hex of a dumped bytea, and as base64 at each of its three alignments. */
function getEncodings (marker) {
  const encodeBase64 = (offset) => Buffer.from(marker.slice(offset, offset + 6)).toString('base64')
  return [marker, marker.toLowerCase(), Buffer.from(marker).toString('hex'), ...[0, 1, 2].map(encodeBase64)]
}

const findMarkers = (text) => [MARKER_TEXT, ...MARKER_DATES].flatMap(getEncodings).filter((encoding) => text.includes(encoding))

let server
const requestTexts = []
const storedValues = []

beforeAll(async () => {
  server = await startRealServer()
  const sendRequest = axios.getAdapter('http')
  const axiosAdapter = (config) => {
    requestTexts.push(axios.getUri(config), String(config.data))
    return sendRequest(config)
  }
  const store = createMemoryStore()
  const setItem = (name, value) => {
    storedValues.push(name, value)
    return store.setItem(name, value)
  }
  const recordingServer = { ...server, createNetwork: () => ({ apiUrl: server.url, axiosAdapter }) }
  const { library } = await signUpDevice(recordingServer, { passphrase: PASSPHRASE, adapters: { keyValueStore: { ...store, setItem } } })

  library.socket.onAnyOutgoing((eventName, payload) => requestTexts.push(JSON.stringify(payload)))
  for (const writeMarkers of MARKER_WRITERS) await writeMarkers(library, server)
  await library.sync.synchronize()
  library.socket.disconnect()
})

afterAll(() => server.close())

test('the check finds a marker that is only base64-encoded', () => {
  expect(findMarkers(Buffer.from(`{"name":"${MARKER_TEXT}"}`).toString('base64'))).not.toEqual([])
})

test('a dump of PostgreSQL holds no marker', () => {
  const dump = execFileSync('pg_dump', ['--dbname', server.databaseUrl], { encoding: 'utf8', maxBuffer: 2 ** 28 })

  expect(dump).toContain('personNote')
  expect(findMarkers(dump)).toEqual([])
})

test("the server's log holds no marker", async () => {
  const log = await server.getLog()

  expect(log).toContain('/sync')
  expect(findMarkers(log)).toEqual([])
})

test('no request holds a marker', () => {
  expect(requestTexts.join()).toContain('encBlob')
  expect(findMarkers(requestTexts.join())).toEqual([])
})

test('AsyncStorage never held a marker', () => {
  expect(storedValues.join()).toContain('encBlob')
  expect(findMarkers(storedValues.join())).toEqual([])
})
