import { createRelationChecker, getPairKey } from '../trees/relationRules.js'
import { appendNote } from './importDraft.js'

const PARENT_LABELS = { birth: 'Parent', adoptive: 'Adoptive parent', step: 'Step-parent', foster: 'Foster parent' }
const KIND_LABELS = { spouse: 'Partner', sibling: 'Sibling' }
const REASONS_BY_CODE = {
  relation_self_link: 'nobody can be their own relative',
  relation_cycle: 'that would make someone their own ancestor',
  relation_duplicate: 'the two are already linked',
  relation_parent_limit: 'a tree shows two parents for each person'
}

const getRelationLabel = ({ kind, parentType = 'birth' }) => KIND_LABELS[kind] ?? PARENT_LABELS[parentType]

/** Birth parents come first, so they are the two who stay linked. */
const getPriority = ({ kind, parentType = 'birth' }) => Number(kind !== 'parent' || parentType !== 'birth')

/** @returns {import('./importDraft.js').ImportWarning} */
export function createRefusalWarning (relation, violation, getName) {
  const label = getRelationLabel(relation).toLowerCase()
  return {
    code: 'link_refused',
    message: `${getName(relation.fromPersonId)} isn’t linked as ${getName(relation.toPersonId)}’s ${label}, because ${REASONS_BY_CODE[violation.code]}.`
  }
}

/** Returns a key that is equal for two statements of the same relation. */
export function getRelationKey (relation) {
  return `${relation.kind} ${relation.kind === 'parent' ? `${relation.fromPersonId} ${relation.toPersonId}` : getPairKey(relation)}`
}

/**
 * Keeps the relations that one tree allows. Each other one is named in the report and in its person's notes.
 * @param {import('./importDraft.js').ImportDraft} draft
 * @returns {import('./importDraft.js').ImportDraft}
 */
export function removeRefusedRelations (draft) {
  const peopleById = new Map(draft.people.map((person) => [person.id, person]))
  const getName = (id) => peopleById.get(id).name
  const checker = createRelationChecker([])
  const relationsByKey = new Map()
  const warnings = [...draft.warnings]

  for (const relation of [...draft.relations].sort((first, second) => getPriority(first) - getPriority(second))) {
    // A repeat loses nothing, unless it is a second wedding of the same couple.
    if (relationsByKey.has(getRelationKey(relation)) && !relation.startDate) continue
    const violation = checker.findViolation(relation)
    if (violation) {
      const person = peopleById.get(relation.toPersonId)
      const noteLine = `${getRelationLabel(relation)}: ${getName(relation.fromPersonId)}${relation.startDate ? `, married ${relation.startDate}` : ''}`
      peopleById.set(person.id, { ...person, notes: appendNote(person.notes, noteLine) })
      warnings.push(createRefusalWarning(relation, violation, getName))
    } else {
      checker.addRelation(relation)
      relationsByKey.set(getRelationKey(relation), relation)
    }
  }
  return { ...draft, people: [...peopleById.values()], relations: [...relationsByKey.values()], warnings }
}
