import { createRefusalWarning, getRelationKey } from '../../domain/imports/removeRefusedRelations.js'
import { getLifeDateErrors } from '../../domain/personRules.js'

/**
 * What the user confirmed.
 * @typedef {object} ImportPlan
 * @property {(import('../../domain/imports/importDraft.js').DraftPerson & { match?: { id: string } | null })[]} people
 * @property {import('../../domain/trees/relationRules.js').Relation[]} relations Between `people`.
 * @property {{ id: string } | { name: string } | null} tree An existing tree, a new one, or none.
 *
 * @typedef {object} ImportResult
 * @property {string | null} treeId
 * @property {number} addedCount
 * @property {number} matchedCount
 * @property {boolean} isCancelled
 * @property {import('../../domain/imports/importDraft.js').ImportWarning[]} warnings
 */

// Each batch is one transaction, short enough for the app's own reads and writes to run between them.
const PERSON_BATCH_SIZE = 100
const TREE_BATCH_SIZE = 1000
const FILLABLE_FIELD_NAMES = ['birthName', 'nickname', 'gender', 'birthDate', 'birthPlace', 'deathDate', 'isDeceased', 'notes', 'phone', 'email', 'address']

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve))

/** An import fills in a person's blanks, and never replaces what the user wrote. */
function getMissingValues (draftPerson, person) {
  const values = Object.fromEntries(FILLABLE_FIELD_NAMES.filter((name) => draftPerson[name] && !person[name]).map((name) => [name, draftPerson[name]]))
  const { birthDate, deathDate, ...undatedValues } = values
  return Object.keys(getLifeDateErrors({ ...person, ...values })).length > 0 ? undatedValues : values
}

/**
 * Saves `plan` in batches. After a cancellation or a failure the saved batches stay, and the same import adds the rest.
 * @param {ImportPlan} plan
 * @param {{ signal: AbortSignal, onProgress: (progress: number) => void }} options `progress` is from 0 to 1.
 * @returns {Promise<ImportResult>}
 */
export async function saveImport ({ records, people, trees, media, createId }, plan, { signal, onProgress }) {
  const result = { treeId: plan.tree?.id ?? null, addedCount: 0, matchedCount: 0, warnings: [] }
  const existingRelations = plan.tree?.id ? (await trees.getTreeGraph(plan.tree.id))?.relations : []
  const builder = plan.tree && (plan.tree.id ? await trees.createBuilderForTree(plan.tree.id) : trees.createBuilderForNewTree(plan.tree))
  const personIdsByDraftId = new Map()
  const portraitsToAdd = []

  async function runBatches (items, batchSize, [startProgress, endProgress], saveBatch) {
    for (let offset = 0; offset < items.length && !signal.aborted; offset += batchSize) {
      await saveBatch(items.slice(offset, offset + batchSize))
      onProgress(startProgress + (endProgress - startProgress) * Math.min((offset + batchSize) / items.length, 1))
      await yieldToEventLoop()
    }
  }

  async function savePeople (draftPeople) {
    // Read again, since a match may have been edited or deleted during the review.
    const matches = await people.getPeople(draftPeople.flatMap(({ match }) => match?.id ?? []))
    const edits = []
    for (const draftPerson of draftPeople) {
      const match = matches.find(({ id }) => id === draftPerson.match?.id)
      const id = match?.id ?? createId()
      const personEdits = await people.createPersonEdits(id, match ? { ...match, ...getMissingValues(draftPerson, match) } : draftPerson, match)
      // A PersonNote stays in the vault, and a read-only match has no Person edit.
      edits.push(...personEdits.map((edit) => edit.entity === 'person' ? { ...edit, collectionId: builder?.collectionId } : edit))
      personIdsByDraftId.set(draftPerson.id, id)
      const acceptsPortrait = !match || (match.canEdit && !match.coverMediaId)
      if (draftPerson.photoUri && acceptsPortrait) portraitsToAdd.push(draftPerson)
    }
    await records.commit(edits)
    result.matchedCount += matches.length
    result.addedCount += draftPeople.length - matches.length
  }

  function createTreeEdits () {
    const existingKeys = new Set(existingRelations.map(getRelationKey))
    const namesById = new Map(plan.people.map(({ id, name }) => [id, name]))
    for (const personId of personIdsByDraftId.values()) builder.addPerson(personId)
    for (const draftRelation of plan.relations) {
      const relation = { ...draftRelation, fromPersonId: personIdsByDraftId.get(draftRelation.fromPersonId), toPersonId: personIdsByDraftId.get(draftRelation.toPersonId) }
      const violation = !existingKeys.has(getRelationKey(relation)) && builder.addRelation(relation)
      if (violation) result.warnings.push(createRefusalWarning(draftRelation, violation, (id) => namesById.get(id)))
    }
    // A source lists its main person first, so a new tree opens on them.
    const rootEdit = { entity: 'tree', id: builder.treeId, fields: { rootPersonId: personIdsByDraftId.get(plan.people[0].id) } }
    return plan.tree.id ? builder.getEdits() : [...builder.getEdits(), rootEdit]
  }

  async function saveTreeEdits (edits) {
    await records.commit(edits)
    result.treeId = builder.treeId
  }

  async function savePortrait ([{ id, name, photoUri }]) {
    try {
      await media.addPersonPhoto(personIdsByDraftId.get(id), { kind: 'photo', uri: photoUri, mimeType: 'image/jpeg' }, { isPortrait: true })
    } catch (error) {
      if (error.code !== 'file_unreadable' && error.code !== 'storage_limit_exceeded') throw error
      const reason = error.code === 'file_unreadable' ? 'it couldn’t be read' : 'your storage is full'
      result.warnings.push({ code: 'photo_omitted', message: `${name}’s photo was left out, because ${reason}.` })
    }
  }

  await runBatches(plan.people, PERSON_BATCH_SIZE, [0, 0.6], savePeople)
  if (builder && !signal.aborted) await runBatches(createTreeEdits(), TREE_BATCH_SIZE, [0.6, 0.9], saveTreeEdits)
  await runBatches(portraitsToAdd, 1, [0.9, 1], savePortrait)
  return { ...result, isCancelled: signal.aborted }
}
