import { AUTHORED_ENTITIES } from '../../domain/sharing/permissions.js'
import { deleteOtherVersion, selectOtherVersions } from '../../storage/otherVersions.js'
import { selectPendingRows } from '../../storage/recordRows.js'

/** Offers back the edits that lost a conflict or were refused, and lists those still waiting for the server. */
export function createOtherVersionsService ({ database, records, access, sync, createId }) {
  async function removeOtherVersion (otherVersion, edits) {
    await database.transaction(async (transaction) => {
      await records.writeEdits(transaction, edits)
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

    /**
     * Makes `otherVersion` the current one. If the record is deleted or the user may not edit it, the version becomes
     * a new record in their vault; a post or a comment becomes a memory there.
     */
    async restoreOtherVersion (otherVersion) {
      const { entity, recordId, fields: { sourceRecordId, ...fields } } = otherVersion
      const [currentRecord] = await access.addAccess(entity, await records.getMany(entity, [recordId]))
      const newRecord = AUTHORED_ENTITIES.includes(entity) ? { entity: 'memory', fields: { body: fields.body, createdAt: fields.createdAt } } : { entity, fields }
      await removeOtherVersion(otherVersion, [currentRecord?.canEdit ? { entity, id: recordId, fields } : { ...newRecord, id: createId() }])
    },

    discardOtherVersion: (otherVersion) => removeOtherVersion(otherVersion, [])
  }
}
