import { File, UploadType } from 'expo-file-system'
import { convertWriteError } from './files.js'

/** A refused download rejects, and only its message has the status: "response has status 404" or "status: 404". */
const STATUS_PATTERN = /status:? (\d{3})/

/** @type {import('../api/mediaApi.js').FileTransferAdapter} */
export const fileTransfer = {
  async uploadFile ({ apiUrl, path, uri, headers, fields, signal }) {
    const { status, body } = await new File(uri).upload(apiUrl + path, {
      httpMethod: 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      parameters: fields,
      headers,
      signal
    })
    return { statusCode: status, body }
  },

  async downloadFile ({ apiUrl, path, uri, headers, signal }) {
    try {
      await File.downloadFileAsync(apiUrl + path, new File(uri), { headers, signal, idempotent: true })
      return { statusCode: 200 }
    } catch (error) {
      const statusText = STATUS_PATTERN.exec(error.message)?.[1]
      if (!statusText) throw convertWriteError(error)
      return { statusCode: Number(statusText) }
    }
  }
}
