import { KinleafError } from '../../domain/errors.js'
import { createRelationChecker, getCoupleDateErrors } from '../../domain/trees/relationRules.js'
import { selectRecords } from '../../storage/recordQueries.js'
import { getRowKey, groupByEntity, selectCopies } from '../../storage/recordRows.js'
import { createTreeBuilder } from './treeBuilder.js'
import { createDeletions, createRemovalEdits } from './treeDeletionRules.js'
import { selectTreeContent } from './treeQueries.js'

/** @typedef {{ treeId: string, inverseEdits: import('../../storage/recordEdits.js').RecordEdit[] }} TreeChange What `undoChange` takes. */

/** Throws the violation's code, with the names of the people involved in `personNames`. */
async function assertNoViolation (transaction, violation) {
  if (!violation) return
  const { code, personIds } = violation
  const people = await selectRecords(transaction, 'person', personIds)
  throw new KinleafError(code, `relation is refused for personIds ${personIds}`, { personIds, personNames: people.map((person) => person.name) })
}

/** A deleted id is never reused, so a deletion is reversed by a new record with the same fields. */
function invertEdit (edit, record, createId) {
  const { entity } = edit
  if (!record) return { entity, id: edit.id, isDeleted: true }
  const { id, ownerId, collectionId, updatedAt, sourceRecordId, ...fields } = record
  if (edit.isDeleted) return { entity, id: createId(), collectionId, fields }
  return { entity, id, fields: Object.fromEntries(Object.keys(edit.fields).map((name) => [name, fields[name]])) }
}

async function invertEdits (transaction, edits, createId) {
  const inverseEditLists = []
  for (const [entity, entityEdits] of groupByEntity(edits)) {
    const records = await selectRecords(transaction, entity, entityEdits.map((edit) => edit.id))
    const recordsById = new Map(records.map((record) => [record.id, record]))
    inverseEditLists.push(entityEdits.map((edit) => invertEdit(edit, recordsById.get(edit.id), createId)))
  }
  return inverseEditLists.flat()
}

/** A relation outlives its parent when one device adds it while another deletes the parent. It must not count towards the limit. */
async function selectRelationsOfDeletedParents (transaction, relations, childIds) {
  const parentRelations = relations.filter(({ kind, toPersonId }) => kind === 'parent' && childIds.includes(toPersonId))
  const getParentKey = (relation) => ({ entity: 'person', id: relation.fromPersonId })
  const copiesByKey = await selectCopies(transaction, parentRelations.map(getParentKey))
  return parentRelations.filter((relation) => {
    const copies = copiesByKey.get(getRowKey(getParentKey(relation)))
    return copies.length > 0 && copies.every((copy) => copy.fields === null)
  })
}

/** The edits of the canvas. Each is one transaction, and resolves to a TreeChange. */
export function createTreeEditing ({ database, records, createId }) {
  function changeTree (treeId, getEdits) {
    return database.transaction(async (transaction) => {
      const content = await selectTreeContent(transaction, treeId)
      if (!content) throw new KinleafError('record_deleted', `tree ${treeId} is deleted and cannot be edited`)
      const edits = await getEdits(content, transaction)
      const inverseEdits = await invertEdits(transaction, edits, createId)
      await records.writeEdits(transaction, edits)
      return { treeId, inverseEdits }
    })
  }

  return {
    /**
     * Adds people and relations, or nothing if a relation breaks a rule.
     * @param {{ newPeople?: { id: string }[], personIds?: string[], relations?: object[] }} additions `newPeople` hold Person fields.
     */
    addToTree: (treeId, { newPeople = [], personIds = [], relations = [] }) => changeTree(treeId, async (content, transaction) => {
      const { tree } = content
      const staleRelations = await selectRelationsOfDeletedParents(transaction, content.relations, relations.map((relation) => relation.toPersonId))
      const liveRelations = content.relations.filter((relation) => !staleRelations.includes(relation))
      const builder = createTreeBuilder({ ...content, relations: liveRelations }, createId, [
        ...createDeletions('relation', staleRelations),
        ...newPeople.map(({ id, ...fields }) => ({ entity: 'person', id, collectionId: tree.collectionId, fields }))
      ])
      for (const personId of [...newPeople.map((person) => person.id), ...personIds]) builder.addPerson(personId)
      for (const relation of relations) await assertNoViolation(transaction, builder.addRelation(relation))
      return builder.getEdits()
    }),

    /** Removes the person's node and relations. The person stays in the library. */
    removePerson: (treeId, personId) => changeTree(treeId, (content) => createRemovalEdits({ ...content, trees: [content.tree] }, [personId])),

    removeRelation: (treeId, id) => changeTree(treeId, ({ relations }) => createDeletions('relation', relations.filter((relation) => relation.id === id))),

    /** @param {{ parentType?: string, startDate?: string | null, endDate?: string | null, hasEnded?: boolean }} fields */
    updateRelation: (treeId, id, fields) => changeTree(treeId, () => {
      const fieldErrors = getCoupleDateErrors(fields)
      if (fieldErrors.endDate) throw new KinleafError('invalid_fields', 'relation has invalid fields: endDate', { fieldErrors })
      return [{ entity: 'relation', id, fields }]
    }),

    movePerson: (treeId, personId, position) => changeTree(treeId, ({ tree, nodes }) => {
      const id = nodes.findLast((node) => node.personId === personId)?.id ?? createId()
      return [{ entity: 'treeNode', id, collectionId: tree.collectionId, fields: { treeId, personId, position } }]
    }),

    resetPositions: (treeId) => changeTree(treeId, ({ nodes }) =>
      nodes.filter((node) => node.position).map(({ id }) => ({ entity: 'treeNode', id, fields: { position: null } }))),

    setRootPerson: (treeId, rootPersonId) => changeTree(treeId, () => [{ entity: 'tree', id: treeId, fields: { rootPersonId } }]),

    /** Rejects if a relation that it would restore breaks a rule by now. @param {TreeChange} change */
    undoChange: ({ treeId, inverseEdits }) => changeTree(treeId, async ({ relations }, transaction) => {
      const deletedIds = new Set(inverseEdits.filter((edit) => edit.isDeleted).map((edit) => edit.id))
      const checker = createRelationChecker(relations.filter((relation) => !deletedIds.has(relation.id)))
      for (const { fields } of inverseEdits.filter((edit) => edit.entity === 'relation' && edit.fields?.kind)) {
        await assertNoViolation(transaction, checker.findViolation(fields))
        checker.addRelation(fields)
      }
      return inverseEdits
    })
  }
}
