import { KinleafError } from '../../domain/errors.js'
import { findNearestPersonIds } from '../../domain/trees/findNearestPeople.js'
import { createTreeBuilder } from './treeBuilder.js'
import { addTreeDeletionRules } from './treeDeletionRules.js'
import { createTreeEditing } from './treeEditing.js'
import { listMemberIds, selectTreeContent } from './treeQueries.js'

/**
 * @typedef {object} TreeGraph
 * @property {import('../../storage/recordQueries.js').LibraryRecord} tree
 * @property {import('../people/peopleService.js').Person[]} people Each member once.
 * @property {{ id: string, personId: string, position: { x: number, y: number } | null }[]} nodes
 * @property {(import('../../domain/trees/relationRules.js').Relation & { id: string })[]} relations Only those between `people`.
 */

const PREVIEW_PERSON_COUNT = 14

export function createTreesService (library) {
  const { database, records, access, people, createId } = library
  addTreeDeletionRules(records)

  /** @returns {Promise<TreeGraph | null>} */
  async function getTreeGraph (treeId) {
    const content = await selectTreeContent(database, treeId)
    if (!content) return null
    const members = await people.getPeople(listMemberIds(content))
    const memberIds = new Set(members.map((person) => person.id))
    return {
      tree: (await access.addAccess('tree', [content.tree]))[0],
      people: members,
      nodes: content.nodes.filter((node) => memberIds.has(node.personId)),
      relations: content.relations.filter((relation) => memberIds.has(relation.fromPersonId) && memberIds.has(relation.toPersonId))
    }
  }

  /** Returns a builder whose edits begin with a new tree. @returns {import('./treeBuilder.js').TreeBuilder} */
  function createBuilderForNewTree ({ name, rootPersonId = null }) {
    const tree = { id: createId(), collectionId: null }
    const builder = createTreeBuilder({ tree, nodes: [], relations: [] }, createId, [{ entity: 'tree', ...tree, fields: { name, rootPersonId } }])
    if (rootPersonId) builder.addPerson(rootPersonId)
    return builder
  }

  return {
    ...createTreeEditing(library),
    getTreeGraph,
    createBuilderForNewTree,
    getTree: async (id) => (await access.addAccess('tree', await records.getMany('tree', [id])))[0] ?? null,

    /** Returns the trees from A to Z. */
    listTrees: async () => access.addAccess('tree', await records.list('tree')),

    /** Returns the tree's `personCount`, and the `people` nearest to its root with their `relations`; null if it is missing. */
    async getTreePreview (treeId) {
      const content = await selectTreeContent(database, treeId)
      if (!content) return null
      const memberIds = listMemberIds(content)
      const rootId = memberIds.includes(content.tree.rootPersonId) ? content.tree.rootPersonId : memberIds[0]
      const ids = memberIds.length > PREVIEW_PERSON_COUNT ? findNearestPersonIds(content.relations, rootId, PREVIEW_PERSON_COUNT) : memberIds
      return {
        personCount: memberIds.length,
        people: await people.getPeople(ids),
        relations: content.relations.filter((relation) => ids.includes(relation.fromPersonId) && ids.includes(relation.toPersonId))
      }
    },

    /** @returns {Promise<import('./treeBuilder.js').TreeBuilder>} */
    async createBuilderForTree (treeId) {
      const content = await selectTreeContent(database, treeId)
      if (!content) throw new KinleafError('record_deleted', `tree ${treeId} is deleted and cannot be edited`)
      return createTreeBuilder(content, createId)
    },

    /** @param {{ name: string, rootPersonId?: string | null }} values @returns {Promise<string>} The tree's id. */
    async createTree (values) {
      const builder = createBuilderForNewTree(values)
      await records.commit(builder.getEdits())
      return builder.treeId
    },

    renameTree: (id, name) => records.commit([{ entity: 'tree', id, fields: { name } }]),

    /** The tree's people are kept. */
    deleteTree: (id) => records.commit([{ entity: 'tree', id, isDeleted: true }])
  }
}
