import { useDeferredValue, useMemo, useState } from 'react'
import { View } from 'react-native'
import { SectionedList } from '../../../components/SectionedList.js'
import { Button, SectionHeader, SegmentedControl, Text, TextField, formatCount } from '../../../components/ui/index.js'
import { getNameSortKey } from '../../../domain/entities/person.js'
import { createRelationForRole } from '../../../domain/trees/relationRules.js'
import { useActionMenu } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { CorrectionSheet } from './CorrectionSheet.js'
import { ImportFooter } from './ImportFooter.js'
import { ReportRow, createReportItems, getReportSectionTitle } from './ReportRow.js'
import { ReviewHeading } from './ReviewHeading.js'
import { DraftPersonRow, DraftRelationRow } from './ReviewRows.js'

const MIN_PERSON_COUNT_FOR_SEARCH = 12
const ROLE_LABELS = { parent: 'Parent', child: 'Child', spouse: 'Partner', sibling: 'Sibling' }
const EMPTY_MESSAGES = {
  people: 'Nobody here has that name.',
  links: 'There are no links between the people you chose. You can add them in the tree.',
  report: 'Nothing was left out.'
}

function filterPeople (people, queryText) {
  const queryKey = getNameSortKey(queryText.trim())
  return queryKey ? people.filter((person) => getNameSortKey(person.name).includes(queryKey)) : people
}

/** @param {{ review: ReturnType<typeof import('../useImportReview.js').useImportReview> }} props */
export function ImportReview ({ review, onSave, onChooseMoreContacts }) {
  const styles = useStyles(createStyles)
  const openActionMenu = useActionMenu()
  const [tab, setTab] = useState('people')
  const [queryText, setQueryText] = useState('')
  const [correction, setCorrection] = useState({ openCount: 0 })
  const { draft, includedPeopleById, availableRelations } = review
  const deferredQueryText = useDeferredValue(queryText)
  const visiblePeople = useMemo(() => filterPeople(draft.people, deferredQueryText), [draft.people, deferredQueryText])
  const reportItems = useMemo(() => createReportItems(draft.warnings), [draft.warnings])
  const includedCount = includedPeopleById.size
  const isEveryoneIncluded = includedCount === draft.people.length
  const isTreeNameMissing = !review.hasGivenTree && draft.createsTree && !draft.treeName.trim()

  const openCorrection = (person) => setCorrection({ person, isOpen: true, openCount: correction.openCount + 1 })
  const closeCorrection = () => setCorrection((state) => ({ ...state, isOpen: false }))

  function saveCorrection (values) {
    review.updatePerson(correction.person.id, { ...values, isIncluded: true })
    closeCorrection()
  }

  function chooseRole ({ id, relation: { fromPersonId, toPersonId, ...fields } }) {
    openActionMenu({
      title: `${includedPeopleById.get(fromPersonId).name} is a…`,
      actions: Object.entries(ROLE_LABELS).map(([role, label]) => ({
        label: `${label} of ${includedPeopleById.get(toPersonId).name}`,
        onPress: () => review.updateRelation(id, { isIncluded: true, relation: { ...fields, ...createRelationForRole(fromPersonId, role, toPersonId) } })
      }))
    })
  }

  const listPropsByTab = {
    people: {
      items: visiblePeople,
      renderItem: (person) => <DraftPersonRow person={person} onChange={(isIncluded) => review.updatePerson(person.id, { isIncluded })} onEdit={() => openCorrection(person)} />
    },
    links: {
      items: availableRelations,
      renderItem: (item) => <DraftRelationRow item={item} peopleById={includedPeopleById} onChange={(isIncluded) => review.updateRelation(item.id, { isIncluded })} onEdit={() => chooseRole(item)} />
    },
    report: { items: reportItems, getSectionTitle: getReportSectionTitle, renderItem: (item) => <ReportRow warning={item} /> }
  }

  const tabs = [
    { value: 'people', label: 'People' },
    ...review.hasGivenTree || draft.createsTree || tab === 'links' ? [{ value: 'links', label: 'Links' }] : [],
    { value: 'report', label: reportItems.length > 0 ? `Report (${reportItems.length.toLocaleString()})` : 'Report' }
  ]

  const listHeader = (
    <View style={styles.header}>
      <ReviewHeading review={review} onCorrectPerson={openCorrection} onChooseMoreContacts={onChooseMoreContacts} />
      <SegmentedControl role='tab' label='What to review' options={tabs} value={tab} onChange={setTab} style={styles.control} />
      {tab === 'people' && draft.people.length >= MIN_PERSON_COUNT_FOR_SEARCH && (
        <TextField label='Find a name' placeholder='Find a name' isLabelHidden variant='pill' icon='search' autoCorrect={false} value={queryText} onChangeText={setQueryText} style={styles.control} />
      )}
      {tab === 'people' && (
        <SectionHeader
          title={`${includedCount.toLocaleString()} of ${draft.people.length.toLocaleString()} chosen`}
          action={{ label: isEveryoneIncluded ? 'Choose none' : 'Choose all', onPress: () => review.setEveryoneIncluded(!isEveryoneIncluded) }}
        />
      )}
    </View>
  )

  return (
    <>
      <SectionedList
        {...listPropsByTab[tab]}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<Text color='textSecondary' align='center' style={styles.empty}>{EMPTY_MESSAGES[tab]}</Text>}
      />
      <ImportFooter>
        <Button label={includedCount > 0 ? `Import ${formatCount(includedCount, 'person', 'people')}` : 'Import'} isDisabled={includedCount === 0 || isTreeNameMissing} onPress={onSave} />
      </ImportFooter>
      {correction.person && <CorrectionSheet key={correction.openCount} person={correction.person} isOpen={correction.isOpen} onSave={saveCorrection} onClose={closeCorrection} />}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  control: { marginTop: spacing.md },
  empty: { padding: spacing.xxl }
})
