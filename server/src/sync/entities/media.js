import { MAX_FILES_PER_MEDIA } from '../../limits.js'
import { canReadFile, insertFiles, lockFiles, selectFiles, updateFileUsage } from '../../media/files.js'
import { createListingRule, getFileIds } from '../../media/rules.js'
import { defineObject, uuidSchema } from '../../schemas/common.js'

/** @type {import('./index.js').EntityDefinition} */
export const media = {
  referencesSchema: defineObject({
    kind: { type: 'string', enum: ['photo', 'video', 'audio', 'pdf'] },
    fileIds: { type: 'array', minItems: 1, maxItems: MAX_FILES_PER_MEDIA, uniqueItems: true, items: uuidSchema }
  }),

  async loadRule ({ client, userId, ops, storedRecords }) {
    const listedFileIds = ops.filter(({ op }) => op === 'upsert').flatMap(getFileIds)
    await insertFiles(client, userId, listedFileIds)
    await lockFiles(client, [...listedFileIds, ...storedRecords.flatMap(getFileIds)])
    const filesById = new Map((await selectFiles(client, userId, listedFileIds)).map((file) => [file.id, file]))
    return createListingRule((fileId) => canReadFile(userId, filesById.get(fileId)))
  },

  afterWrite: ({ client, records, storedRecords }) => updateFileUsage(client, [...records, ...storedRecords].flatMap(getFileIds))
}
