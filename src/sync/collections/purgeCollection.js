import { parseFields } from '../../domain/entities/index.js'
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../domain/limits.js'
import { SHAREABLE_ENTITIES } from '../../domain/sharing/permissions.js'
import { writeDeviceState } from '../../storage/deviceState.js'
import { insertOtherVersions } from '../../storage/otherVersions.js'
import { releaseRecordsOfCollection } from '../../storage/quarantine.js'
import { selectRowsInCollection } from '../../storage/recordRows.js'
import { deleteShareIntentsOfCollection } from '../../storage/shareIntents.js'
import { getCursorName } from '../pull.js'
import { eraseSharedRows } from './eraseSharedRows.js'

/** Returns a pending row that copies `row` into a scope, under the same logical id. */
export function createCopyRow ({ userId, clock }, row, { id, collectionId }) {
  const fields = { ...row.fields, sourceRecordId: row.logicalId }
  return { ...row, id, ownerId: userId, collectionId, updatedAt: clock.getCurrentTime(), version: null, isPending: true, fields }
}

/** Posts and comments cannot stand alone, so the user's own become memories. */
async function createWritingMemories (context, collection, ownRows) {
  const text = ownRows
    .filter((row) => !SHAREABLE_ENTITIES.includes(row.entity) && row.fields.body)
    .sort((row, otherRow) => row.fields.createdAt - otherRow.fields.createdAt)
    .map((row) => row.fields.body)
    .join('\n\n---\n\n')
  const hasPhotos = ownRows.some((row) => row.fields.postId && row.entity === 'media')
  const title = `What I wrote in ${collection.details.name || 'a conversation'}`.slice(0, MAX_NAME_LENGTH)
  const partCount = Math.max(Math.ceil(text.length / MAX_TEXT_LENGTH), Number(hasPhotos))
  return Promise.all(Array.from({ length: partCount }, async (_, index) => {
    const id = await context.deriveId('memory', `writing:${collection.id}:${collection.keyVersion}:${index}`)
    const fields = parseFields('memory', { title, body: text.slice(index * MAX_TEXT_LENGTH, (index + 1) * MAX_TEXT_LENGTH) })
    return { entity: 'memory', id, logicalId: id, ownerId: context.userId, collectionId: null, updatedAt: context.clock.getCurrentTime(), version: null, isPending: true, fields }
  }))
}

/** Returns vault rows for what the user created in the collection. Their ids are the same on each of the user's devices. */
async function createRescuedRows (context, collection, rows) {
  const liveRows = rows.filter((row) => row.fields !== null)
  const ownRows = liveRows.filter((row) => row.ownerId === context.userId && row.id === row.logicalId)
  const memoryRows = await createWritingMemories(context, collection, ownRows)
  // Nodes and relations are reachable only through their tree.
  const treeRows = liveRows.filter((row) => row.entity === 'tree' && row.ownerId !== context.userId && ownRows.some(({ fields }) => fields.treeId === row.logicalId))
  const copyRows = await Promise.all([...ownRows.filter((row) => SHAREABLE_ENTITIES.includes(row.entity)), ...treeRows].map(async (row) => {
    const fields = row.fields.postId ? { ...row.fields, postId: null, memoryId: memoryRows[0].id } : row.fields
    return createCopyRow(context, { ...row, fields }, { id: await context.deriveId(row.entity, `rescue:${row.id}:${collection.keyVersion}`), collectionId: null })
  }))
  return [...memoryRows, ...copyRows]
}

/**
 * Ends this device's access to a collection: keeps what the user created there, then drops its records, which
 * takes their search entries and files with them.
 * @param {import('./directory.js').Collection} collection
 */
export async function purgeCollection (context, collection) {
  const { database, records, userId } = context
  await database.transaction(async (transaction) => {
    // An owner's own records were moved to the vault, and arrive from there.
    const isMovedOut = (row) => collection.role === 'owner' && row.ownerId === userId && row.id === row.logicalId &&
      SHAREABLE_ENTITIES.includes(row.entity) && !row.fields?.postId
    const allRows = await selectRowsInCollection(transaction, collection.id)
    const rows = allRows.filter((row) => !isMovedOut(row))
    // A pull skips a pending row, and the collection's key is about to go.
    await records.writeRows(transaction, allRows.filter((row) => isMovedOut(row) && row.isPending).map((row) => ({ ...row, collectionId: null, version: null })))
    await records.writeRows(transaction, await createRescuedRows(context, collection, rows))
    await insertOtherVersions(transaction, rows.filter((row) => row.isPending && row.ownerId !== userId).map((row) => ({ ...row, reason: 'forbidden' })))
    await eraseSharedRows(context, transaction, rows)
    await releaseRecordsOfCollection(transaction, collection.id)
    await deleteShareIntentsOfCollection(transaction, collection.id)
    await writeDeviceState(transaction, getCursorName(collection.id), 0)
  })
}
