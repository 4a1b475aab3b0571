import { createChatEventHandler } from './chatEvents.js'
import { createFakeTransport } from './transport.js'
import { createFakeRealtime } from './realtime.js'
import { ROUTE_GROUPS } from './routes/index.js'

/**
 * The server's API in memory, for screen tests and fault injection. dev/contract/ holds it to the real server's behaviour.
 * `state` is exposed so that a test can arrange what no route can, such as an expired code or a tier.
 */
export function createFakeServer () {
  const state = {
    codesByEmail: new Map(),
    usersById: new Map(),
    sessionsByToken: new Map(),
    recordsByKey: new Map(),
    versionsByScopeId: new Map(),
    /** Each value is `{ id, uploaderId, storageKey, bytes, isCounted }`; `bytes` is null until the upload. */
    filesById: new Map(),
    /** The next responses of `POST /faces/detect`. */
    detectionResults: [],
    collectionsById: new Map(),
    removals: [],
    /** Each entry is a StoredMembership with its `collectionId`. */
    memberships: []
  }
  const realtime = createFakeRealtime(state)
  const routes = ROUTE_GROUPS.flatMap((createRoutes) => createRoutes({ state, realtime }))
  const handleEvent = createChatEventHandler({ state, realtime, routes })
  const { createAxiosAdapter, requests, failNextRequests, loseNextResponses, clearFaults } = createFakeTransport({ state, routes })

  return {
    state,
    requests,
    failNextRequests,
    loseNextResponses,
    clearFaults,

    /**
     * Returns the transport part of one device's NetworkAdapter.
     * @param {{ isOnline: () => boolean }} [connectivity] While it is offline, no request or event gets through.
     */
    createNetwork: (connectivity = { isOnline: () => true }) => ({
      apiUrl: 'https://api.kinleaf.example',
      axiosAdapter: createAxiosAdapter(connectivity),
      createSocket: (url, options) => realtime.createSocket(options, connectivity, handleEvent)
    }),

    getLatestCode: (email) => state.codesByEmail.get(email.trim().toLowerCase())?.code,

    /** Ends the sessions of the account with `email`, or all sessions, and closes their sockets. */
    revokeSessions (email) {
      for (const session of state.sessionsByToken.values()) {
        if (email && state.usersById.get(session.userId).email !== email) continue
        state.sessionsByToken.delete(session.token)
        realtime.disconnectSession(session)
      }
    }
  }
}
