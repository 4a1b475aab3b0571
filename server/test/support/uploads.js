import { request } from 'node:http'
import { json } from 'node:stream/consumers'

const BOUNDARY = 'test-boundary'
const formatPartHeader = (disposition) => `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`

/** Sends `POST /media` up to the file's first byte. Write to `stream`; `finish()` ends the body and resolves to the response. */
export function startUpload (url, token, { fileId, byteCount }) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': `multipart/form-data; boundary=${BOUNDARY}` }
  const stream = request(`${url}/media`, { method: 'POST', headers, agent: false })
  const responsePromise = new Promise((resolve) => stream
    .on('response', async (response) => resolve({ statusCode: response.statusCode, ...await json(response) }))
    .on('error', (error) => resolve({ error })))
  for (const [name, value] of Object.entries({ fileId, byteCount })) stream.write(`${formatPartHeader(`name="${name}"`)}${value}\r\n`)
  stream.write(formatPartHeader('name="file"; filename="file"'))
  return {
    stream,
    finish () {
      stream.end(`\r\n--${BOUNDARY}--\r\n`)
      return responsePromise
    }
  }
}
