import { createChatMediaRule } from '../../chat/chatMediaRule.js'
import { MAX_FILES_PER_MEDIA } from '../../limits.js'
import { canReadFile, insertFiles, lockFiles, selectFiles, updateFileUsage } from '../../media/files.js'
import { createListingRule, getFileIds } from '../../media/rules.js'
import { defineObject, uuidSchema } from '../../schemas/common.js'

async function selectChatIds (client, collectionIds) {
  const { rows } = await client.query("SELECT id FROM collection WHERE id = ANY($1) AND kind = 'chat'", [collectionIds])
  return new Set(rows.map((row) => row.id))
}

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
    const checkListing = createListingRule((fileId) => canReadFile(userId, filesById.get(fileId)))
    const checkChatAuthor = createChatMediaRule(userId, await selectChatIds(client, ops.map((op) => op.collectionId)))
    return (write) => checkChatAuthor(write) ?? checkListing(write)
  },

  afterWrite: ({ client, records, storedRecords }) => updateFileUsage(client, [...records, ...storedRecords].flatMap(getFileIds))
}
