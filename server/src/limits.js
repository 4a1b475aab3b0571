export const MAX_NAME_LENGTH = 200
export const MAX_BLOB_BYTE_COUNT = 512 * 1024
export const MAX_BATCH_OP_COUNT = 500
export const MAX_BATCH_BYTE_COUNT = 8 * 1024 * 1024
export const MAX_PAGE_RECORD_COUNT = 1000
export const MAX_PAGE_BYTE_COUNT = 4 * 1024 * 1024
export const MAX_FILE_BYTE_COUNT = 4 * 1024 ** 3
export const MAX_FILES_PER_MEDIA = 8
