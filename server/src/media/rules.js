import { ApiError } from '../errors.js'
import { MAX_FILE_BYTE_COUNT } from '../limits.js'
import { TIERS } from '../tiers.js'

/** A deletion of an unknown record has no references. */
export const getFileIds = (record) => record?.references?.fileIds ?? []

/**
 * Returns the sync rule that a Media record may only list files that its writer can already read.
 * Every live record that lists a file is therefore a valid grant of access to it.
 * @param {(fileId: string) => boolean} canReadFile
 * @returns {import('../sync/entities/index.js').Rule}
 */
export const createListingRule = (canReadFile) => ({ record }) => {
  const fileId = record.deletedAt === null && getFileIds(record).find((id) => !canReadFile(id))
  if (fileId) return { statusCode: 403, code: 'forbidden', message: `references/fileIds lists fileId ${fileId}, which the user may not read` }
}

/** @param {{ user: { tier: string, storageUsedBytes: number }, fileId: string, byteCount: number, isListed: boolean }} upload */
export function assertUploadAllowed ({ user, fileId, byteCount, isListed }) {
  if (!isListed) throw new ApiError(422, 'file_not_listed', `no live Media record of the user lists fileId ${fileId}`)
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ApiError(413, 'file_too_large', `byteCount ${byteCount} exceeds the limit of ${MAX_FILE_BYTE_COUNT} bytes`)
  }
  const { storageLimitBytes } = TIERS[user.tier]
  if (user.storageUsedBytes + byteCount > storageLimitBytes) {
    throw new ApiError(413, 'storage_limit_exceeded', `byteCount ${byteCount} and ${user.storageUsedBytes} used bytes exceed the limit of ${storageLimitBytes} bytes`)
  }
}

export const createByteCountError = (byteCount) => new ApiError(400, 'byte_count_mismatch', `the size of the part file differs from byteCount ${byteCount}`)

export const createFileNotFoundError = (fileId) => new ApiError(404, 'file_not_found', `fileId ${fileId} is not uploaded, or the user may not read it`)
