import { ScrollView, View } from 'react-native'
import { PersonBubble } from '../../../components/people/PersonBubble.js'
import { Chip, EmptyState, Icon, IconButton, QueryBoundary, SectionHeader, Text, Touchable } from '../../../components/ui/index.js'
import { useAction, useLibrary, useLibraryQuery } from '../../../hooks/index.js'
import { SEARCH_TOPICS } from '../../../services/search/searchService.js'
import { useStyles } from '../../../theme/index.js'
import { useRecentSearches, useTags } from '../useSuggestions.js'
import { ChipRow } from '../../../components/ChipRow.js'

const RECENT_PERSON_COUNT = 10
const TAG_COUNT = 12
const PRIVACY_MESSAGE = 'What you search for never leaves this phone.'

function RecentSearchRow ({ text, onSelect }) {
  const styles = useStyles(createStyles)
  const { search } = useLibrary()
  const removal = useAction(() => search.removeRecentSearch(text))
  return (
    <View style={styles.recentRow}>
      <Touchable onPress={() => onSelect(text)} style={styles.recentSearch}>
        <Icon name='time-outline' size={20} color='textSecondary' />
        <Text numberOfLines={1} style={styles.recentText}>{text}</Text>
      </Touchable>
      <IconButton variant='plain' icon='close' label={`Remove ${text} from recent searches`} onPress={removal.run} />
    </View>
  )
}

/** What the screen offers before anything is typed. */
export function SearchStart ({ onSelectQuery, onSelectPerson, onSelectTag }) {
  const styles = useStyles(createStyles)
  const recentSearches = useRecentSearches()
  const tags = useTags().slice(0, TAG_COUNT)
  const peopleQuery = useLibraryQuery({
    key: ['searchRecentPeople'],
    topics: SEARCH_TOPICS,
    load: (library) => library.people.listRecentPeople(RECENT_PERSON_COUNT)
  })

  function renderSuggestions (people) {
    if (people.length + recentSearches.length + tags.length === 0) {
      return <EmptyState icon='search-outline' title='Find anyone, or any story' message={`Type part of a name, a word or a year. ${PRIVACY_MESSAGE}`} />
    }
    return (
      <ScrollView keyboardShouldPersistTaps='handled' keyboardDismissMode='on-drag'>
        {recentSearches.length > 0 && <SectionHeader title='Recent searches' style={styles.inset} />}
        {recentSearches.map((text) => <RecentSearchRow key={text} text={text} onSelect={onSelectQuery} />)}
        {people.length > 0 && <SectionHeader title='Recent people' style={styles.inset} />}
        <ChipRow>
          {people.map((person) => <PersonBubble key={person.id} person={person} onPress={() => onSelectPerson(person)} />)}
        </ChipRow>
        {tags.length > 0 && <SectionHeader title='Tags' style={styles.inset} />}
        <View style={[styles.inset, styles.tags]}>
          {tags.map((tag) => <Chip key={tag} label={tag} icon='pricetag-outline' onPress={() => onSelectTag(tag)} />)}
        </View>
        <View style={[styles.inset, styles.privacy]}>
          <Icon name='lock-closed' size={14} color='secondary' />
          <Text variant='secondary' color='secondary' style={styles.recentText}>{PRIVACY_MESSAGE}</Text>
        </View>
      </ScrollView>
    )
  }

  return <QueryBoundary query={peopleQuery}>{renderSuggestions}</QueryBoundary>
}

const createStyles = ({ sizes, spacing }) => ({
  inset: { paddingHorizontal: spacing.gutter },
  recentRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter, paddingRight: spacing.xs },
  recentSearch: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  recentText: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl }
})
