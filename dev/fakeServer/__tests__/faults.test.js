import { createOp, signInClient } from '../../contract/clients.js'
import { createFakeConnectivity } from '../../adapters/fakeConnectivity.js'
import { createApi } from '../../../src/api/index.js'
import { createFakeServer } from '../index.js'

let server, api

beforeEach(async () => {
  server = createFakeServer()
  api = (await signInClient(server)).api
})

test('a failed request is not applied', async () => {
  server.failNextRequests(1)
  await expect(api.sync.pushOps([createOp()])).rejects.toMatchObject({ code: 'network_unreachable' })
  expect((await api.sync.getChanges({ since: 0 })).records).toEqual([])
})

test('a failure can be an error response for one path', async () => {
  server.failNextRequests(1, { path: '/scopes', statusCode: 429, code: 'rate_limited' })
  await api.account.getUser()
  await expect(api.sync.listScopes()).rejects.toMatchObject({ statusCode: 429, code: 'rate_limited' })
})

test('a request whose response is lost is applied', async () => {
  server.loseNextResponses(1)
  await expect(api.sync.pushOps([createOp()])).rejects.toMatchObject({ code: 'network_unreachable' })
  expect((await api.sync.getChanges({ since: 0 })).records).toHaveLength(1)
})

test('a revoked session gets 401', async () => {
  server.revokeSessions()
  await expect(api.account.getUser()).rejects.toMatchObject({ statusCode: 401 })
})

test('an offline device gets no response', async () => {
  const connectivity = createFakeConnectivity()
  connectivity.setOnline(false)
  const offlineApi = createApi({ network: server.createNetwork(connectivity), getToken: () => undefined })
  await expect(offlineApi.account.requestEmailCode('maja@example.org')).rejects.toMatchObject({ code: 'network_unreachable' })
})

test('logs each request with its body', async () => {
  await api.account.updateUser({ displayName: 'Maja' })
  expect(server.requests.at(-1)).toMatchObject({ method: 'PATCH', path: '/account', body: { displayName: 'Maja' } })
})
