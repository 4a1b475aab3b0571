import { getFirstName } from '../../domain/personRules.js'
import { listLinkOptions } from '../../domain/trees/linkOptions.js'
import { createRelationChecker, createRelationForRole } from '../../domain/trees/relationRules.js'
import { useActionMenu } from '../../hooks/index.js'
import { RELATION_ROLES } from './relationRoles.js'

/** Asks what is needed to link two people, and saves the link. */
export function useLinking ({ graph, peopleById, applyChange }) {
  const openActionMenu = useActionMenu()

  function formatOption ({ parentIds }) {
    const names = parentIds.map((id) => peopleById.get(id).name)
    if (names.length === 0) return 'Just link them as siblings'
    return names.length === 1 ? `Only ${names[0]}` : names.join(' and ')
  }

  /** @param {{ id: string, name: string }[]} [newPeople] People of `relation` who do not exist yet. */
  function addRelation (relation, newPeople = []) {
    const saveRelations = (relations) => applyChange((trees) => trees.addToTree(graph.tree.id, { newPeople, relations }), newPeople[0]?.id ?? relation.toPersonId)
    const options = listLinkOptions(graph.relations, relation)
    // A link that breaks a rule is refused at once, without a further question.
    if (options.length === 1 || createRelationChecker(graph.relations).findViolation(relation)) return saveRelations([relation])
    openActionMenu({
      title: relation.kind === 'parent' ? 'Who are the parents?' : 'Which parents do they share?',
      actions: options.map((option) => ({
        label: formatOption(option),
        icon: option.parentIds.length === 1 ? 'person-outline' : 'people-outline',
        onPress: () => saveRelations(option.relations)
      }))
    })
  }

  function openRelationPicker (person, otherPerson) {
    const areNamesakes = getFirstName(person.name) === getFirstName(otherPerson.name)
    const [name, otherName] = [person, otherPerson].map(({ name }) => areNamesakes ? name : getFirstName(name))
    openActionMenu({
      title: `Link ${name} and ${otherName}`,
      actions: RELATION_ROLES.map(({ role, noun, icon }) => ({
        label: `${name} is ${otherName}’s ${noun}`,
        icon,
        onPress: () => addRelation(createRelationForRole(person.id, role, otherPerson.id))
      }))
    })
  }

  return { addRelation, openRelationPicker }
}
