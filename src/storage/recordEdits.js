import { dequal } from 'dequal'
import { parseFields } from '../domain/entities/index.js'
import { KinleafError } from '../domain/errors.js'
import { canWriteRecord } from '../domain/sharing/permissions.js'

/**
 * @typedef {object} RecordEdit
 * @property {string} entity
 * @property {string} id The logical id. An unknown id creates a record.
 * @property {object} [fields] Merged into the stored fields.
 * @property {object} [baseFields] What an editor showed when it opened. A field that still equals it is not written.
 * @property {string | null} [collectionId] The scope of a new record. Defaults to the vault.
 * @property {boolean} [isDeleted]
 * @property {boolean} [isOptional] Skipped, not refused, if the user may not make it.
 */

function getEditedFields ({ fields, baseFields }) {
  if (!baseFields) return fields
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => !dequal(value, baseFields[name])))
}

/** Returns true if `edit` replaces a value that arrived after its editor opened. */
export function overwritesUnseenChange (row, edit) {
  if (!edit.baseFields || !row.fields) return false
  return Object.entries(getEditedFields(edit))
    .some(([name, value]) => !dequal(row.fields[name], edit.baseFields[name]) && !dequal(row.fields[name], value))
}

function createRow ({ entity, id, fields, collectionId = null }, { userId, now }) {
  return {
    entity,
    id,
    logicalId: id,
    ownerId: userId,
    collectionId,
    updatedAt: now,
    version: null,
    isPending: true,
    fields: parseFields(entity, fields)
  }
}

/**
 * Returns the copies that the user's write goes to. A write to a record of their vault goes only to their own copies,
 * because another member could claim a copy of any id in order to receive it.
 * @param {'edit' | 'delete'} action
 */
export function listWritableCopies (liveCopies, action, { userId, getRole }) {
  const isInVault = liveCopies.some((row) => row.collectionId === null && row.id === row.logicalId)
  return liveCopies.filter((row) => (!isInVault || row.ownerId === userId) && canWriteRecord({ userId, role: getRole(row.collectionId) }, row, action))
}

function refuseEdit (edit) {
  if (edit.isOptional) return []
  throw new KinleafError('forbidden', `the user's role does not allow this write to ${edit.entity} ${edit.id}`)
}

/**
 * Returns the rows that `edit` changes, marked as pending.
 * @param {RecordEdit} edit
 * @param {import('./recordRows.js').RecordRow[]} copies The stored rows of the edited record.
 */
export function applyEdit (edit, copies, { userId, now, getRole }) {
  if (copies.length === 0) {
    if (edit.isDeleted) return []
    const newRows = listWritableCopies([createRow(edit, { userId, now })], 'edit', { userId, getRole })
    return newRows.length > 0 ? newRows : refuseEdit(edit)
  }

  const liveCopies = copies.filter((row) => row.fields !== null)
  if (liveCopies.length === 0 && !edit.isDeleted) {
    throw new KinleafError('record_deleted', `${edit.entity} ${edit.id} is deleted and cannot be edited`)
  }
  const writableCopies = listWritableCopies(liveCopies, edit.isDeleted ? 'delete' : 'edit', { userId, getRole })
  if (writableCopies.length === 0 && liveCopies.length > 0) return refuseEdit(edit)
  return writableCopies.flatMap((row) => {
    const fields = edit.isDeleted ? null : parseFields(edit.entity, { ...row.fields, ...getEditedFields(edit) })
    if (dequal(fields, row.fields)) return []
    return { ...row, fields, isPending: true, updatedAt: Math.max(now, row.updatedAt + 1) }
  })
}
