import { KinleafError } from '../domain/errors.js'

/**
 * Moves files between the disk and the server natively, so that none passes through JavaScript memory.
 * Both functions reject only if there is no response.
 * @typedef {object} FileTransferAdapter
 * @property {(request: TransferRequest & { fields: Record<string, string> }) => Promise<{ statusCode: number, body: string }>} uploadFile Sends `fields`, then the part `file`.
 * @property {(request: TransferRequest) => Promise<{ statusCode: number }>} downloadFile
 *
 * @typedef {{ apiUrl: string, path: string, uri: string, headers: Record<string, string>, signal?: AbortSignal }} TransferRequest
 */

/** A proxy's error page is not JSON. */
const getErrorCode = (body) => body?.startsWith('{') ? JSON.parse(body).code : undefined

/** @param {{ apiUrl: string, fileTransfer: FileTransferAdapter, getToken: () => string }} options */
export function createMediaApi ({ apiUrl, fileTransfer, getToken }) {
  async function sendRequest (methodName, request) {
    const headers = { Authorization: `Bearer ${getToken()}` }
    const { statusCode, body } = await fileTransfer[methodName]({ ...request, apiUrl, headers }).catch((error) => {
      throw error instanceof KinleafError ? error : new KinleafError('network_unreachable', `${methodName} ${request.path} got no response: ${error.message}`)
    })
    if (statusCode < 300) return
    const code = getErrorCode(body) ?? (statusCode === 404 ? 'file_not_found' : 'server_error')
    throw new KinleafError(code, `${methodName} ${request.path} answered ${statusCode}`, { statusCode })
  }

  return {
    /** Idempotent by `fileId`. Rejects with `storage_limit_exceeded` if the quota is full. */
    uploadFile: ({ fileId, byteCount, uri, signal }) =>
      sendRequest('uploadFile', { path: '/media', fields: { fileId, byteCount: String(byteCount) }, uri, signal }),

    /** Rejects with `file_not_found` until the file's uploader has finished. */
    downloadFile: ({ fileId, uri, signal }) => sendRequest('downloadFile', { path: `/media/${fileId}`, uri, signal })
  }
}
