import { io } from 'socket.io-client'
import { createAccountApi } from './accountApi.js'
import { createBillingApi } from './billingApi.js'
import { createChartsApi } from './chartsApi.js'
import { createFacesApi } from './facesApi.js'
import { createCollectionsApi } from './collectionsApi.js'
import { createHttpClient } from './httpClient.js'
import { createMediaApi } from './mediaApi.js'
import { createPromptsApi } from './promptsApi.js'
import { createSyncApi } from './syncApi.js'

/**
 * @typedef {object} NetworkAdapter
 * @property {string} apiUrl
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribeToConnectivity Reports the current state, then each change.
 * @property {import('./mediaApi.js').FileTransferAdapter} fileTransfer
 * @property {Function} [axiosAdapter] Replaces the HTTP transport.
 * @property {typeof io} [createSocket] Replaces the Socket.IO transport.
 */

/** @param {{ network: NetworkAdapter, getToken: () => string | undefined }} options */
export function createApi ({ network, getToken }) {
  const { apiUrl, fileTransfer, axiosAdapter, createSocket = io } = network
  const http = createHttpClient({ apiUrl, axiosAdapter, getToken })

  return {
    account: createAccountApi(http),
    billing: createBillingApi(http),
    charts: createChartsApi(http),
    faces: createFacesApi(http),
    collections: createCollectionsApi(http),
    prompts: createPromptsApi(http),
    sync: createSyncApi(http),
    media: createMediaApi({ apiUrl, fileTransfer, getToken }),

    /** Returns a socket that is not connected yet. Each handshake reads the current token. */
    createSocket: () => createSocket(apiUrl, {
      autoConnect: false,
      forceNew: true,
      transports: ['websocket'],
      auth: (sendCredentials) => sendCredentials({ token: getToken() })
    })
  }
}
