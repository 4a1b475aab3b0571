import { randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'
import { canReadFile, canUploadFile } from '../../../server/src/media/files.js'
import { assertUploadAllowed, createByteCountError, createFileNotFoundError } from '../../../server/src/media/rules.js'
import { createMediaFiles } from '../mediaFiles.js'

export function createMediaRoutes ({ state, realtime }) {
  const { getFile, updateFileUsage } = createMediaFiles({ state, realtime })

  async function uploadFile ({ session: { userId }, body: form }) {
    const fileId = form.get('fileId')
    const byteCount = Number(form.get('byteCount'))
    const bytes = Buffer.from(await form.get('file').arrayBuffer())
    const user = state.usersById.get(userId)
    const file = getFile(userId, fileId)
    if (!file?.storageKey || file.uploaderId !== userId) {
      assertUploadAllowed({ user, fileId, byteCount, isListed: canUploadFile(userId, file) })
      if (bytes.length !== byteCount) throw createByteCountError(byteCount)
      Object.assign(state.filesById.get(fileId), { storageKey: randomUUID(), bytes })
      updateFileUsage()
    }
    return { storageKey: state.filesById.get(fileId).storageKey, storageUsedBytes: user.storageUsedBytes }
  }

  function downloadFile ({ session: { userId }, params }) {
    const file = getFile(userId, params.id)
    if (!canReadFile(userId, file) || !file.storageKey) throw createFileNotFoundError(params.id)
    return Readable.from([file.bytes])
  }

  return [
    { method: 'POST', path: '/media', handler: uploadFile },
    { method: 'GET', path: '/media/:id', handler: downloadFile }
  ]
}
