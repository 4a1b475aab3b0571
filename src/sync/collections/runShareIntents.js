import { encryptRecord } from '../../crypto/recordEnvelope.js'
import { canAddRecords, canWriteRecord } from '../../domain/sharing/permissions.js'
import { getRowKey, selectCopies, selectRows } from '../../storage/recordRows.js'
import { deleteShareIntents, insertShareIntents, selectShareIntents, selectSharedCollectionIds } from '../../storage/shareIntents.js'
import { createCopyRow } from './purgeCollection.js'

const BATCH_INTENT_COUNT = 250
const MAX_BATCH_CHARACTER_COUNT = 4_000_000

/**
 * Decides one intent. The collection's owner moves their own records; every other case adds or deletes a copy.
 * @returns {{ move?: object, newRow?: object, sharedRow?: object }} `sharedRow` is what enters the collection.
 */
function planIntent (context, collection, { action }, copies) {
  const member = { userId: context.userId, role: collection.role }
  const liveRows = copies.filter((row) => row.fields !== null)
  const rowInCollection = liveRows.find((row) => row.collectionId === collection.id)
  const isMovable = (row) => collection.role === 'owner' && row.ownerId === member.userId && row.id === row.logicalId

  if (action === 'remove') {
    if (!rowInCollection || !canWriteRecord(member, rowInCollection, 'delete')) return {}
    if (isMovable(rowInCollection)) return { move: rowInCollection }
    return { newRow: { ...rowInCollection, fields: null, isPending: true, updatedAt: Math.max(context.clock.getCurrentTime(), rowInCollection.updatedAt + 1) } }
  }

  if (rowInCollection || liveRows.length === 0 || !canAddRecords(collection.role)) return {}
  const sharedRow = liveRows.find((row) => row.id === row.logicalId) ?? liveRows[0]
  if (sharedRow.collectionId === null && isMovable(sharedRow)) return { move: sharedRow, sharedRow }
  return { newRow: createCopyRow(context, sharedRow, { id: context.createId(), collectionId: collection.id }), sharedRow }
}

/** Moves the rows of `plans`, and returns the plans that were carried out. The others are tried in the next cycle. */
async function sendMoves ({ adapters, api, database, keyring, records }, collection, direction, plans) {
  const collectionId = direction === 'in' ? collection.id : null
  const moves = []
  let characterCount = 0
  for (const { move: row } of plans) {
    if (characterCount > MAX_BATCH_CHARACTER_COUNT) break
    const { keyVersion, encBlob } = await encryptRecord(adapters.crypto, keyring, { ...row, collectionId })
    moves.push({ entity: row.entity, id: row.id, baseVersion: row.version, keyVersion, encBlob })
    characterCount += encBlob.length
  }
  if (moves.length === 0) return []

  const { results } = await api.collections.moveRecords(collection.id, { direction, moves })
  const movedPlans = results.flatMap(({ status, version }, index) => status === 'moved' ? { ...plans[index], version } : [])
  await database.transaction(async (transaction) => {
    // Read again, because the user may have edited a row during the request.
    const rowsByKey = await selectRows(transaction, movedPlans.map((plan) => plan.move))
    await records.writeRows(transaction, movedPlans.map(({ move, version }) => ({ ...rowsByKey.get(getRowKey(move)), collectionId, version })))
  })
  return movedPlans
}

/** Cancels each plan that would share media whose memory has left the collection since the intent was queued. */
async function cancelUnsharedMedia (transaction, collection, plans) {
  // A tree holds portraits without their memories.
  if (collection.kind !== 'memories') return plans
  const getMemoryId = ({ sharedRow }) => sharedRow?.entity === 'media' && sharedRow.fields.memoryId
  const collectionIdsById = await selectSharedCollectionIds(transaction, 'memory', plans.map(getMemoryId).filter(Boolean))
  return plans.map((plan) => getMemoryId(plan) && !collectionIdsById.get(getMemoryId(plan)).includes(collection.id) ? { intent: plan.intent } : plan)
}

async function runBatch (context, collection, intents) {
  const { database, records } = context
  const plans = await database.transaction(async (transaction) => {
    const copiesByKey = await selectCopies(transaction, intents)
    const requestedPlans = intents.map((intent) => ({ intent, ...planIntent(context, collection, intent, copiesByKey.get(getRowKey(intent))) }))
    const plans = await cancelUnsharedMedia(transaction, collection, requestedPlans)
    await records.writeRows(transaction, plans.flatMap((plan) => plan.newRow ?? []))
    const portraitIds = plans.flatMap(({ sharedRow }) => sharedRow?.fields.coverMediaId ?? [])
    await insertShareIntents(transaction, portraitIds.map((id) => ({ collectionId: collection.id, entity: 'media', id, action: 'add' })))
    return plans
  })

  const donePlans = plans.filter((plan) => !plan.move)
  for (const [action, direction] of [['add', 'in'], ['remove', 'out']]) {
    // A move names the version that it read, so a row that is not synced yet waits.
    const readyPlans = plans.filter(({ intent, move }) => intent.action === action && move && !move.isPending && move.version !== null)
    donePlans.push(...await sendMoves(context, collection, direction, readyPlans))
  }
  await deleteShareIntents(database, donePlans.map((plan) => plan.intent))
}

/** Makes one pass over a collection's share intents. @param {import('./directory.js').Collection} collection */
export async function runShareIntents (context, collection) {
  const selectBatch = (afterPosition) => selectShareIntents(context.database, { collectionId: collection.id, afterPosition, limit: BATCH_INTENT_COUNT })
  for (let intents = await selectBatch(0); intents.length > 0; intents = await selectBatch(intents.at(-1).position)) {
    await runBatch(context, collection, intents)
    await context.directory.refreshWaitingCounts()
  }
}
