import { createRelationChecker } from '../../domain/trees/relationRules.js'

/** @typedef {ReturnType<typeof createTreeBuilder>} TreeBuilder */

/**
 * Collects additions to one tree as record edits, in the tree's scope. It writes nothing.
 * @param {{ tree: object, nodes: object[], relations: object[] }} content What the tree holds now.
 * @param {() => string} createId
 * @param {import('../../storage/recordEdits.js').RecordEdit[]} [initialEdits]
 */
export function createTreeBuilder ({ tree, nodes, relations }, createId, initialEdits = []) {
  const edits = [...initialEdits]
  const personIds = new Set(nodes.map((node) => node.personId))
  const checker = createRelationChecker(relations)

  function addEdit (entity, fields) {
    edits.push({ entity, id: createId(), collectionId: tree.collectionId, fields: { ...fields, treeId: tree.id } })
  }

  /** Does nothing for a person who has a node. */
  function addPerson (personId) {
    if (personIds.has(personId)) return
    personIds.add(personId)
    addEdit('treeNode', { personId })
  }

  return {
    treeId: tree.id,
    collectionId: tree.collectionId,
    addPerson,
    getEdits: () => edits,

    /**
     * Adds `relation` and the nodes of its people, unless it breaks a rule.
     * @param {import('../../domain/trees/relationRules.js').Relation} relation
     * @returns {import('../../domain/trees/relationRules.js').RelationViolation | null}
     */
    addRelation (relation) {
      const violation = checker.findViolation(relation)
      if (violation) return violation
      checker.addRelation(relation)
      addPerson(relation.fromPersonId)
      addPerson(relation.toPersonId)
      addEdit('relation', relation)
      return null
    }
  }
}
