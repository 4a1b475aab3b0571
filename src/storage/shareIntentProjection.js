import { insertShareIntents, selectSharedCollectionIds } from './shareIntents.js'

/**
 * Returns what must follow `change` wherever the record `parent` is shared. It follows only what this user wrote,
 * never a reference that another member could have set.
 * @param {import('./recordStore.js').RecordChange} change
 * @returns {{ parent: { entity: string, id: string }, dependents: { entity: string, id: string }[] } | undefined}
 */
function getDependents ({ entity, id, record, previousRecord, isLocalEdit }) {
  if (!record) return
  const isNewInVault = !previousRecord && record.collectionId === null

  if (entity === 'media') {
    if (isNewInVault && record.memoryId) return { parent: { entity: 'memory', id: record.memoryId }, dependents: [{ entity, id }] }
  } else if (entity === 'person') {
    const hasNewPortrait = isLocalEdit && record.coverMediaId && record.coverMediaId !== previousRecord?.coverMediaId
    if (hasNewPortrait) return { parent: { entity, id }, dependents: [{ entity: 'media', id: record.coverMediaId }] }
  } else if (isNewInVault || (isLocalEdit && !previousRecord)) {
    const people = entity === 'treeNode' ? [{ entity: 'person', id: record.personId }] : []
    return { parent: { entity: 'tree', id: record.treeId }, dependents: [...people, { entity, id }] }
  }
}

/**
 * Shares what is added to something shared: a memory's new photo, a person's new portrait, a tree's new member.
 * @type {import('./recordStore.js').Projection}
 */
export const shareIntentProjection = {
  entities: ['media', 'person', 'treeNode', 'relation'],
  async applyChanges (transaction, changes) {
    const groups = changes.map(getDependents).filter(Boolean)
    for (const entity of new Set(groups.map(({ parent }) => parent.entity))) {
      const entityGroups = groups.filter(({ parent }) => parent.entity === entity)
      const collectionIdsById = await selectSharedCollectionIds(transaction, entity, entityGroups.map(({ parent }) => parent.id))
      await insertShareIntents(transaction, entityGroups.flatMap(({ parent, dependents }) =>
        collectionIdsById.get(parent.id).flatMap((collectionId) => dependents.map((dependent) => ({ ...dependent, collectionId, action: 'add' })))))
    }
  }
}
