import { useRouter } from 'expo-router'
import { Linking, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDeletePerson } from '../../../components/people/useDeletePerson.js'
import { MatchAnchor, MatchScrollView, MatchedText } from '../../../components/search/SearchMatch.js'
import { CollectionChips } from '../../../components/sharing/CollectionChips.js'
import { Button, Card, Chip, ListRow, SectionHeader, Text } from '../../../components/ui/index.js'
import { formatDate } from '../../../domain/dates/formatDate.js'
import { capitalize, joinDetails } from '../../../domain/personText.js'
import { useAction, useGoBack } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'

function getFacts (person) {
  return [
    { label: 'Born', icon: 'sunny-outline', value: capitalize(joinDetails([formatDate(person.birthDate), person.birthPlace])) },
    { label: 'Birth name', icon: 'finger-print-outline', value: person.birthName },
    { label: 'Died', icon: 'flower-outline', value: capitalize(formatDate(person.deathDate)) || (person.isDeceased ? 'Date unknown' : '') },
    { label: 'Phone', icon: 'call-outline', value: person.phone, url: `tel:${person.phone.replace(/[^\d+]/g, '')}` },
    { label: 'E-mail', icon: 'mail-outline', value: person.email, url: `mailto:${encodeURIComponent(person.email).replace('%40', '@')}` },
    { label: 'Address', icon: 'location-outline', value: person.address }
  ].filter((fact) => fact.value !== '')
}

export function AboutTab ({ person, header }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const deletePerson = useDeletePerson(useGoBack())
  const openUrl = useAction((url) => Linking.openURL(url))
  const facts = getFacts(person)
  return (
    <MatchScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
      {header}
      <View style={styles.content}>
        {facts.length > 0 && (
          <Card isPadded={false} style={styles.facts}>
            {facts.map(({ label, icon, value, url }) => (
              <MatchAnchor key={label} text={value}>
                <ListRow icon={icon} title={<MatchedText text={value} />} subtitle={label} hasChevron={Boolean(url)} onPress={url && (() => openUrl.run(url))} />
              </MatchAnchor>
            ))}
          </Card>
        )}
        {(person.notes !== '' || person.tags.length > 0) && <SectionHeader title='Your private notes' />}
        {person.notes !== '' && <MatchAnchor text={person.notes}><Text selectable><MatchedText text={person.notes} /></Text></MatchAnchor>}
        <View style={styles.tags}>
          {person.tags.map((tag) => <MatchAnchor key={tag} text={tag}><Chip icon='pricetag-outline' label={<MatchedText text={tag} />} /></MatchAnchor>)}
        </View>
        <View style={styles.tags}><CollectionChips collections={person.collections} /></View>
        <Button variant='secondary' icon='create-outline' label={person.canEdit ? 'Add or change details' : 'Your private notes'} onPress={() => router.push(`/person/${person.id}/edit`)} />
        <Button variant='secondary' icon='book-outline' label='Make a book' onPress={() => router.push(`/book/person/${person.id}`)} style={styles.bookButton} />
        {person.canDelete && <Button variant='destructiveText' label='Delete this person' onPress={() => deletePerson.run(person)} style={styles.deleteButton} />}
      </View>
    </MatchScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter },
  facts: { paddingVertical: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: spacing.sm },
  bookButton: { marginTop: spacing.sm },
  deleteButton: { marginVertical: spacing.sm }
})
