import { View } from 'react-native'
import { Banner, Card, SwitchRow, Text, TextField, formatCount } from '../../../components/ui/index.js'
import { MAX_NAME_LENGTH } from '../../../domain/limits.js'
import { useStyles } from '../../../theme/index.js'
import { ChartPreview } from './ChartPreview.js'

/** What was found, and where it will go. */
export function ReviewHeading ({ review, onCorrectPerson, onChooseMoreContacts }) {
  const styles = useStyles(createStyles)
  const { draft, hasGivenTree, updateOptions } = review
  const isContacts = draft.source === 'contacts'
  const matchCount = draft.people.filter((person) => person.match && person.isMatchAccepted).length
  const matchText = matchCount > 0 ? `${formatCount(matchCount, 'is', 'are')} already in Kinleaf, and won’t be added twice. ` : ''
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text role='heading' variant='title'>{isContacts ? 'Choose who to add' : `${formatCount(draft.people.length, 'person', 'people')} found`}</Text>
        <Text variant='secondary'>{matchText}{draft.photo ? 'Tap a name in the photo to correct it.' : 'Nothing is saved until you import.'}</Text>
      </View>
      {draft.photo && <ChartPreview review={review} onPressPerson={onCorrectPerson} />}
      {draft.isAccessLimited && (
        <Banner tone='secondary' icon='lock-closed-outline' message='Kinleaf sees only the contacts you allowed.' action={{ label: 'Allow more', onPress: onChooseMoreContacts }} />
      )}
      {!hasGivenTree && isContacts && (
        <Card isPadded={false}>
          <SwitchRow label='Start a family tree with them' value={draft.createsTree} onChange={(createsTree) => updateOptions({ createsTree })} />
        </Card>
      )}
      {!hasGivenTree && draft.createsTree && (
        <TextField
          label='Name of the new tree'
          value={draft.treeName}
          onChangeText={(treeName) => updateOptions({ treeName })}
          maxLength={MAX_NAME_LENGTH}
          error={draft.treeName.trim() ? undefined : 'Enter a name.'}
        />
      )}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  heading: { gap: spacing.md },
  titles: { gap: spacing.xs }
})
