import { PassThrough } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3'

/**
 * Stores each file with one streamed PUT, which holds up to 5 GB and leaves nothing if it is cut off.
 * @returns {import('./index.js').FileStore}
 */
export function createS3Store ({ bucket, endpoint, region, credentials }) {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: Boolean(endpoint),
    // Not every compatible store reads checksum trailers. The app authenticates each chunk that it decrypts.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A transfer holds its socket as long as the phone takes, so the default pool of 50 would stall the others.
    requestHandler: { httpAgent: { maxSockets: Infinity }, httpsAgent: { maxSockets: Infinity } }
  })

  return {
    async writeObject (storageKey, chunks, byteCount) {
      const body = new PassThrough()
      const abortController = new AbortController()
      const command = new PutObjectCommand({ Bucket: bucket, Key: storageKey, Body: body, ContentLength: byteCount })
      try {
        await Promise.all([pipeline(chunks, body), client.send(command, { abortSignal: abortController.signal })])
      } catch (error) {
        abortController.abort()
        body.destroy()
        throw error
      }
    },

    readObject: async (storageKey) => (await client.send(new GetObjectCommand({ Bucket: bucket, Key: storageKey }))).Body,

    async removeObject (storageKey) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: storageKey }))
    }
  }
}
