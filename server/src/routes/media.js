import { finished } from 'node:stream/promises'
import multipart from '@fastify/multipart'
import { ApiError } from '../errors.js'
import { MAX_FILE_BYTE_COUNT } from '../limits.js'
import { canReadFile, selectFiles } from '../media/files.js'
import { createFileNotFoundError } from '../media/rules.js'
import { uploadFile } from '../media/uploadFile.js'
import { countSchema, defineObject, uuidSchema } from '../schemas/common.js'

const FILE_CONTENT_TYPE = 'application/octet-stream'
// One byte past the limit, so that a longer part shows as a mismatch and is not silently truncated.
const MULTIPART_LIMITS = { fields: 2, fieldSize: 100, files: 1, fileSize: MAX_FILE_BYTE_COUNT + 1 }

/** Reads the body up to the start of the part `file`, so that the fields are validated before any of its bytes are stored. */
async function readUploadFields (request) {
  const part = await request.file().catch((cause) => {
    throw new ApiError(400, 'invalid_request', `body must be multipart with fileId, byteCount and then file: ${cause.message}`, { cause })
  })
  const { fileId, byteCount, file } = part?.fields ?? {}
  request.body = { fileId: fileId?.value, byteCount: Number(byteCount?.value), file: file?.file }
}

/** Phones read no response before they have sent the whole body, and would report an early one as a network failure. */
async function discardRemainingBody ({ raw, log }) {
  if (raw.complete) return
  raw.unpipe()
  await finished(raw.resume()).catch((err) => log.debug({ err }, 'the client closed the connection during an upload'))
}

export default async function mediaRoutes (fastify) {
  await fastify.register(multipart, { limits: MULTIPART_LIMITS })

  fastify.post('/media', {
    preValidation: readUploadFields,
    onSend: discardRemainingBody,
    schema: {
      operationId: 'uploadFile',
      summary: 'Store an encrypted file that a Media record lists, once',
      consumes: ['multipart/form-data'],
      body: defineObject({
        fileId: uuidSchema,
        byteCount: { ...countSchema, minimum: 1, description: 'The exact size of `file`' },
        file: { contentMediaType: FILE_CONTENT_TYPE, description: 'The last part' }
      }),
      response: { 200: defineObject({ storageKey: { type: 'string' }, storageUsedBytes: countSchema }) }
    }
  }, ({ session, body }) => uploadFile(fastify, session.userId, body))

  fastify.get('/media/:id', {
    schema: {
      operationId: 'downloadFile',
      summary: 'Stream an encrypted file',
      params: defineObject({ id: uuidSchema }),
      response: { 200: { description: 'The file', content: { [FILE_CONTENT_TYPE]: { schema: { type: 'string', format: 'binary' } } } } }
    }
  }, async ({ session: { userId }, params }, reply) => {
    const [file] = await selectFiles(fastify.pool, userId, [params.id])
    if (!canReadFile(userId, file) || !file.storageKey) throw createFileNotFoundError(params.id)
    const stream = await fastify.fileStore.readObject(file.storageKey)
    return reply.type(FILE_CONTENT_TYPE).headers({ 'content-length': file.byteCount, 'cache-control': 'no-store' }).send(stream)
  })
}
