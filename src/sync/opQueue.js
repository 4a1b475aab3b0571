import { createRandomId } from '../crypto/ids.js'
import { encryptRecord } from '../crypto/recordEnvelope.js'
import { selectPendingRows } from '../storage/recordRows.js'

export const OP_QUEUE_STORAGE_KEY = 'syncOps'
const MAX_BATCH_OP_COUNT = 500
// Android's AsyncStorage cannot read a value over about 2 MB.
const MAX_BATCH_CHARACTER_COUNT = 1_500_000

/**
 * @typedef {object} QueuedOp
 * @property {import('../api/schema.d.ts').SyncOp} op
 * @property {number} attempts
 */

/**
 * Keeps the batch that is being pushed, encrypted, in the key-value store. Sending the same `opId`s
 * again after a lost response or a restart gets the same answers.
 */
export function createOpQueue ({ adapters: { crypto, keyValueStore }, database, keyring }) {
  async function createOp (row) {
    const { entity, id, collectionId, updatedAt, version, fields } = row
    const op = { opId: createRandomId(crypto), entity, id, collectionId, updatedAt, baseVersion: version }
    return fields === null ? { ...op, op: 'delete' } : { ...op, op: 'upsert', ...await encryptRecord(crypto, keyring, row) }
  }

  async function createBatch (excludedCollectionIds) {
    const batch = []
    let characterCount = 0
    for (const row of await selectPendingRows(database, MAX_BATCH_OP_COUNT, excludedCollectionIds)) {
      const queuedOp = { op: await createOp(row), attempts: 0 }
      characterCount += JSON.stringify(queuedOp).length
      if (characterCount > MAX_BATCH_CHARACTER_COUNT && batch.length > 0) break
      batch.push(queuedOp)
    }
    return batch
  }

  /** @returns {Promise<QueuedOp[]>} */
  const readBatch = async () => JSON.parse(await keyValueStore.getItem(OP_QUEUE_STORAGE_KEY) ?? '[]')
  const writeBatch = (batch) => keyValueStore.setItem(OP_QUEUE_STORAGE_KEY, JSON.stringify(batch))

  return {
    /** Returns the stored batch, or a new one from the pending rows. Empty if nothing is pending outside `excludedCollectionIds`. */
    async getOps (excludedCollectionIds) {
      let batch = await readBatch()
      if (batch.length === 0) {
        batch = await createBatch(excludedCollectionIds)
        if (batch.length > 0) await writeBatch(batch)
      }
      return batch.map((queuedOp) => queuedOp.op)
    },

    getAttemptCount: async () => (await readBatch())[0]?.attempts ?? 0,

    async setAttemptCount (attempts) {
      await writeBatch((await readBatch()).map(({ op }) => ({ op, attempts })))
    },

    clearOps: () => keyValueStore.removeItem(OP_QUEUE_STORAGE_KEY)
  }
}
