import { createWriteStream, openAsBlob } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import axios from 'axios'

/**
 * Streams files through axios, so that the in-memory server's `axiosAdapter` receives them too.
 * @returns {import('../../src/api/mediaApi.js').FileTransferAdapter}
 */
export function createNodeFileTransfer (axiosAdapter) {
  async function sendRequest ({ apiUrl, path, headers, signal }, config) {
    try {
      // Following redirects would keep the whole request body in memory.
      return await axios.request({ adapter: axiosAdapter, baseURL: apiUrl, url: path, headers, signal, maxRedirects: 0, ...config })
    } catch (error) {
      if (!error.response) throw error
      return error.response
    }
  }

  return {
    async uploadFile (request) {
      const form = new FormData()
      for (const [name, value] of Object.entries(request.fields)) form.append(name, value)
      form.append('file', await openAsBlob(request.uri))
      const { status, data } = await sendRequest(request, { method: 'post', data: form })
      return { statusCode: status, body: JSON.stringify(data) }
    },

    async downloadFile (request) {
      const { status, data } = await sendRequest(request, { responseType: 'stream' })
      if (status === 200) await pipeline(data, createWriteStream(request.uri))
      else data.destroy?.()
      return { statusCode: status }
    }
  }
}
