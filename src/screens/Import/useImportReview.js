import { useMemo, useState } from 'react'
import { MAX_NAME_LENGTH } from '../../domain/limits.js'

/** An address book is mostly not family, so contacts start out unselected. */
function createReviewState (draft, previousState) {
  const wasIncluded = (id) => previousState?.people.some((person) => person.id === id && person.isIncluded) ?? false
  return {
    ...draft,
    people: draft.people.map((person) => ({ ...person, isIncluded: draft.source !== 'contacts' || wasIncluded(person.id), isMatchAccepted: true })),
    relations: draft.relations.map((relation, index) => ({ id: `relation:${index}`, relation, isIncluded: true })),
    treeName: draft.treeName.slice(0, MAX_NAME_LENGTH),
    createsTree: draft.source !== 'contacts',
    isEdited: false
  }
}

const updateItem = (items, id, changes) => items.map((item) => item.id === id ? { ...item, ...changes } : item)

/** Holds a draft with the user's corrections and choices. `draft` is null until `startReview`. */
export function useImportReview (treeId) {
  const [draft, setDraft] = useState(null)
  const editDraft = (getChanges) => setDraft((state) => ({ ...state, ...getChanges(state), isEdited: true }))
  const { people, relations } = draft ?? {}
  const includedPeopleById = useMemo(() => new Map(people?.filter((person) => person.isIncluded).map((person) => [person.id, person])), [people])
  const availableRelations = useMemo(
    () => relations?.filter(({ relation }) => includedPeopleById.has(relation.fromPersonId) && includedPeopleById.has(relation.toPersonId)),
    [relations, includedPeopleById]
  )

  function getTargetTree () {
    if (treeId) return { id: treeId }
    return draft.createsTree ? { name: draft.treeName } : null
  }

  return {
    draft,
    includedPeopleById,
    availableRelations,
    isEdited: draft?.isEdited ?? false,
    hasGivenTree: Boolean(treeId),
    startReview: (newDraft) => setDraft((state) => createReviewState(newDraft, state)),
    updateOptions: (options) => editDraft(() => options),
    updatePerson: (id, changes) => editDraft((state) => ({ people: updateItem(state.people, id, changes) })),
    updateRelation: (id, changes) => editDraft((state) => ({ relations: updateItem(state.relations, id, changes) })),
    setEveryoneIncluded: (isIncluded) => editDraft((state) => ({ people: state.people.map((person) => ({ ...person, isIncluded })) })),

    /** @returns {import('../../services/imports/saveImport.js').ImportPlan} */
    createPlan: () => ({
      people: [...includedPeopleById.values()].map((person) => ({ ...person, match: person.isMatchAccepted ? person.match : null })),
      relations: availableRelations.filter((item) => item.isIncluded).map((item) => item.relation),
      tree: getTargetTree()
    })
  }
}
