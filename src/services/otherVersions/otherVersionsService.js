import { deleteOtherVersion, selectOtherVersions } from '../../storage/otherVersions.js'
import { selectRecords } from '../../storage/recordQueries.js'
import { selectPendingRows } from '../../storage/recordRows.js'

/** Offers back the edits that lost a conflict or were refused, and lists those still waiting for the server. */
export function createOtherVersionsService ({ database, records, sync, createId }) {
  async function removeOtherVersion (otherVersion, getEdits) {
    await database.transaction(async (transaction) => {
      await records.writeEdits(transaction, await getEdits(transaction))
      await deleteOtherVersion(transaction, otherVersion.id)
    })
    records.notifyChange([otherVersion.entity])
    await sync.refreshCounts()
  }

  return {
    /** @returns {Promise<import('../../storage/recordRows.js').RecordRow[]>} */
    listPendingChanges: (limit) => selectPendingRows(database, limit),

    /** @returns {Promise<(import('../../storage/otherVersions.js').OtherVersion & { currentRecord: object | null })[]>} */
    async listOtherVersions () {
      return Promise.all((await selectOtherVersions(database)).map(async (otherVersion) => ({
        ...otherVersion,
        currentRecord: await records.get(otherVersion.entity, otherVersion.recordId)
      })))
    },

    /** Makes `otherVersion` the current one. A deleted record comes back under a new id, because a deletion is final. */
    restoreOtherVersion: (otherVersion) => removeOtherVersion(otherVersion, async (transaction) => {
      const { entity, recordId, fields: { sourceRecordId, ...fields } } = otherVersion
      const [currentRecord] = await selectRecords(transaction, entity, [recordId])
      return [{ entity, id: currentRecord ? recordId : createId(), fields }]
    }),

    discardOtherVersion: (otherVersion) => removeOtherVersion(otherVersion, () => [])
  }
}
