import { createObservable } from '../domain/observable.js'
import { insertOtherVersions } from './otherVersions.js'
import { applyEdit, overwritesUnseenChange } from './recordEdits.js'
import { countRecords, createRecord, listRecords, selectRecords } from './recordQueries.js'
import { deleteRows, getRowKey, replaceRows, selectCopies } from './recordRows.js'

/**
 * @typedef {object} RecordChange
 * @property {string} entity
 * @property {string} id The logical id.
 * @property {import('./recordQueries.js').LibraryRecord | null} record null if no copy is left.
 * @property {import('./recordQueries.js').LibraryRecord | null} previousRecord
 * @property {boolean} isLocalEdit Whether this device made the change.
 *
 * @typedef {object} Projection Derived tables that change in the same transaction as the records.
 * @property {string[]} entities
 * @property {(transaction: import('./database.js').Transaction, changes: RecordChange[]) => Promise<void>} applyChanges
 */

const getLogicalKey = (row) => ({ entity: row.entity, id: row.logicalId })

/** Readers see their own copy of a record, otherwise the newest. */
function chooseVisibleRow (copies, userId) {
  const isOwnOriginal = (row) => Number(row.ownerId === userId && row.id === row.logicalId)
  return copies
    .filter((row) => row.fields !== null)
    .sort((row, otherRow) => isOwnOriginal(otherRow) - isOwnOriginal(row) || otherRow.updatedAt - row.updatedAt)[0]
}

function replaceCopies (copies, changedRows) {
  return [...copies.filter((copy) => !changedRows.some((row) => row.id === copy.id)), ...changedRows]
}

/**
 * The only writer of the `record` table.
 * @param {{ database: import('./database.js').Database, userId: string, getCurrentTime: () => number, getRole: (collectionId: string | null) => string | undefined, projections: Projection[] }} options
 */
export function createRecordStore ({ database, userId, getCurrentTime, getRole, projections }) {
  const lastChange = createObservable({ topics: [], isLocalEdit: false })
  const deletionRules = []

  /** Tells subscribers which entities or other topics to read again. */
  const notifyChange = (topics, isLocalEdit = false) => lastChange.updateState({ topics: [...new Set(topics)], isLocalEdit })

  /**
   * Writes rows as given, with their projections. Local edits go through `commit`.
   * @param {import('./recordRows.js').RecordRow[]} rows
   */
  async function writeRows (transaction, rows) {
    if (rows.length === 0) return
    const previousCopiesByKey = await selectCopies(transaction, rows.map(getLogicalKey))
    const copiesByKey = new Map(previousCopiesByKey)
    for (const row of rows) {
      const key = getRowKey(getLogicalKey(row))
      copiesByKey.set(key, replaceCopies(copiesByKey.get(key), [row]))
    }

    const locallyEditedKeys = new Set(rows.filter((row) => row.isPending).map((row) => getRowKey(getLogicalKey(row))))
    const rowsToWrite = []
    const changes = []
    for (const [key, copies] of copiesByKey) {
      const visibleRow = chooseVisibleRow(copies, userId)
      const previousRow = chooseVisibleRow(previousCopiesByKey.get(key), userId)
      for (const row of copies) rowsToWrite.push({ ...row, isVisible: row === visibleRow })
      changes.push({
        ...getLogicalKey(copies[0]),
        record: visibleRow ? createRecord(visibleRow) : null,
        previousRecord: previousRow ? createRecord(previousRow) : null,
        isLocalEdit: locallyEditedKeys.has(key)
      })
    }

    await replaceRows(transaction, rowsToWrite)
    for (const projection of projections) {
      const relevantChanges = changes.filter((change) => projection.entities.includes(change.entity))
      if (relevantChanges.length > 0) await projection.applyChanges(transaction, relevantChanges)
    }
    transaction.afterCommit(() => notifyChange(rows.map((row) => row.entity), locallyEditedKeys.size > 0))
  }

  async function addDependentEdits (transaction, edits) {
    let dependentEdits = []
    for (const { entity, getDependentEdits } of deletionRules) {
      const deletedIds = edits.filter((edit) => edit.isDeleted && edit.entity === entity).map((edit) => edit.id)
      if (deletedIds.length > 0) dependentEdits = dependentEdits.concat(await getDependentEdits(transaction, deletedIds))
    }
    if (dependentEdits.length === 0) return edits
    return edits.concat(await addDependentEdits(transaction, dependentEdits.map((edit) => ({ ...edit, isOptional: true }))))
  }

  /** Applies `requestedEdits` inside a transaction that the caller holds. */
  async function writeEdits (transaction, requestedEdits) {
    const edits = await addDependentEdits(transaction, requestedEdits)
    const copiesByKey = await selectCopies(transaction, edits)
    const now = getCurrentTime()
    const changedRows = []
    const overwrittenRows = []
    for (const edit of edits) {
      const copies = copiesByKey.get(getRowKey(edit))
      const visibleRow = chooseVisibleRow(copies, userId)
      if (visibleRow && overwritesUnseenChange(visibleRow, edit)) overwrittenRows.push({ ...visibleRow, reason: 'conflict' })
      const editedRows = applyEdit(edit, copies, { userId, now, getRole })
      copiesByKey.set(getRowKey(edit), replaceCopies(copies, editedRows))
      changedRows.push(...editedRows)
    }
    await insertOtherVersions(transaction, overwrittenRows)
    await writeRows(transaction, changedRows)
  }

  return {
    writeRows,
    writeEdits,
    notifyChange,
    subscribe: lastChange.subscribe,

    /** Drops rows from this device without a deletion, so that they can arrive again. */
    async eraseRows (transaction, rows) {
      await writeRows(transaction, rows.map((row) => ({ ...row, fields: null, isPending: false })))
      await deleteRows(transaction, rows)
    },

    /** @returns {Promise<import('./recordQueries.js').LibraryRecord | null>} */
    get: async (entity, id) => (await selectRecords(database, entity, [id]))[0] ?? null,
    getMany: (entity, ids) => selectRecords(database, entity, ids),
    list: (entity, options) => listRecords(database, entity, options),
    count: (entity) => countRecords(database, entity),

    /**
     * Applies all edits or none, and queues them for sync.
     * @param {import('./recordEdits.js').RecordEdit[]} edits
     */
    commit: (edits) => database.transaction((transaction) => writeEdits(transaction, edits)),

    /**
     * Registers the edits that accompany the local deletion of an `entity`, since records have no foreign keys.
     * @param {(transaction: import('./database.js').Transaction, deletedIds: string[]) => Promise<import('./recordEdits.js').RecordEdit[]>} getDependentEdits
     */
    addDeletionRule (entity, getDependentEdits) {
      deletionRules.push({ entity, getDependentEdits })
    }
  }
}
