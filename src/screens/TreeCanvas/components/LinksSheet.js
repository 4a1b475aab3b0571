import { StyleSheet, View } from 'react-native'
import { PersonRow } from '../../../components/people/PersonRow.js'
import { Sheet, Text } from '../../../components/ui/index.js'
import { formatYear } from '../../../domain/dates/formatDate.js'
import { getFirstName } from '../../../domain/personRules.js'
import { capitalize, joinDetails } from '../../../domain/personText.js'
import { getOtherPersonId, hasCoupleEnded, involvesPerson } from '../../../domain/trees/relationRules.js'

const PARENT_TYPE_NOTES = { adoptive: 'by adoption', step: 'step', foster: 'foster' }

function describeRelation (relation, personId) {
  if (relation.kind === 'sibling') return 'sibling'
  if (relation.kind === 'parent') return joinDetails([relation.toPersonId === personId ? 'parent' : 'child', PARENT_TYPE_NOTES[relation.parentType]])
  return joinDetails([hasCoupleEnded(relation) ? 'former partner' : 'partner', relation.startDate && `married ${formatYear(relation.startDate)}`])
}

/** Lists the relations of `person` in this tree. */
export function LinksSheet ({ isOpen, onClose, person, relations, peopleById, onSelect }) {
  const ownRelations = person ? relations.filter((relation) => involvesPerson(relation, person.id)) : []
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={person && `${getFirstName(person.name)}’s links`}>
      <View>
        {ownRelations.length === 0 && <Text color='textSecondary'>No links yet. Add a relative, or drag this card onto another.</Text>}
        {ownRelations.map((relation) => (
          <PersonRow
            key={relation.id}
            person={peopleById.get(getOtherPersonId(relation, person.id))}
            subtitle={capitalize(describeRelation(relation, person.id))}
            hasChevron
            onPress={() => onSelect(relation)}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 }
})
