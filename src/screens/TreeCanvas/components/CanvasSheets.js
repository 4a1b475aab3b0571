import { PersonPickerSheet } from '../../../components/people/PersonPickerSheet.js'
import { getFirstName } from '../../../domain/personRules.js'
import { createRelationForRole } from '../../../domain/trees/relationRules.js'
import { useLibrary } from '../../../hooks/index.js'
import { FindPersonSheet } from './FindPersonSheet.js'
import { LinksSheet } from './LinksSheet.js'
import { RelationSheet } from './RelationSheet.js'

/**
 * The sheets of the canvas. A closed `sheet` keeps its other properties, so that its content lasts while it slides away.
 * @param {{ sheet: { name: 'add' | 'find' | 'root' | 'links' | 'relation' | null, person?: object, role?: object, relation?: object, openCount?: number } }} props
 */
export function CanvasSheets ({ sheet, onOpen, onClose, graph, peopleById, changes, addRelation, onShowPerson }) {
  const { createId } = useLibrary()
  const { name, person, role, relation, openCount } = sheet
  const treeId = graph.tree.id

  function addPerson (personId, newPeople = []) {
    onClose()
    if (role) addRelation(createRelationForRole(personId, role.role, person.id), newPeople)
    else if (peopleById.has(personId)) onShowPerson(personId)
    else changes.applyChange((trees) => trees.addToTree(treeId, { newPeople, personIds: [personId] }), personId)
  }

  function addNewPerson (personName) {
    const id = createId()
    addPerson(id, [{ id, name: personName }])
  }

  function chooseMember ({ id }) {
    onClose()
    onShowPerson(id)
    if (name === 'root') changes.applyChange((trees) => trees.setRootPerson(treeId, id))
  }

  return (
    <>
      <PersonPickerSheet
        isOpen={name === 'add'}
        onClose={onClose}
        title={role ? `Add ${getFirstName(person.name)}’s ${role.noun}` : 'Add to this tree'}
        excludedIds={role ? [person.id] : []}
        onSelect={({ id }) => addPerson(id)}
        onAddName={addNewPerson}
      />
      <FindPersonSheet isOpen={name === 'find'} onClose={onClose} title='Find in this tree' people={graph.people} onSelect={chooseMember} />
      <FindPersonSheet isOpen={name === 'root'} onClose={onClose} title='Who does the tree open on?' people={graph.people} onSelect={chooseMember} />
      <LinksSheet
        isOpen={name === 'links'}
        onClose={onClose}
        person={person}
        relations={graph.relations}
        peopleById={peopleById}
        onSelect={(selectedRelation) => onOpen({ name: 'relation', person, relation: selectedRelation })}
      />
      {relation && <RelationSheet key={openCount} isOpen={name === 'relation'} onClose={onClose} relation={relation} peopleById={peopleById} onChanged={changes.rememberChange} />}
    </>
  )
}
