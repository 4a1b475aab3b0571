import { MAX_NAME_LENGTH } from '../../domain/limits.js'
import { listRecords, selectRecords } from '../../storage/recordQueries.js'

/** Returns the edits that gather the user's own media of an erased memory or person into a new memory. */
async function createRescueEdits ({ clock, createId, userId }, transaction, { entity, logicalId, fields }, mediaItems) {
  const ownItems = mediaItems.filter((item) => (item.memoryId ?? item.personId) === logicalId && item.collectionId === null && item.ownerId === userId)
  if (ownItems.length === 0 || (await selectRecords(transaction, entity, [logicalId])).length > 0) return []
  const memoryId = createId()
  const title = `What I added to ${fields.title || fields.name || 'a shared memory'}`.slice(0, MAX_NAME_LENGTH)
  return [
    { entity: 'memory', id: memoryId, fields: { type: 'photo', title, date: ownItems[0].date, createdAt: clock.getCurrentTime() } },
    ...ownItems.map(({ id }) => ({ entity: 'media', id, fields: { memoryId, personId: null } }))
  ]
}

/**
 * Drops rows that the user can no longer read. Media are reachable only through their memory or person,
 * so those that the user added to one of `rows` get a memory of their own.
 * @param {import('../../storage/recordRows.js').RecordRow[]} rows
 */
export async function eraseSharedRows (context, transaction, rows) {
  await context.records.eraseRows(transaction, rows)
  const parentRows = rows.filter((row) => ['memory', 'person'].includes(row.entity) && row.collectionId !== null && row.fields !== null)
  if (parentRows.length === 0) return
  const mediaItems = await listRecords(transaction, 'media', { parentIds: parentRows.map((row) => row.logicalId) })
  const edits = []
  for (const row of parentRows) edits.push(...await createRescueEdits(context, transaction, row, mediaItems))
  await context.records.writeEdits(transaction, edits)
}
