import { useRouter } from 'expo-router'
import { ScrollView, View } from 'react-native'
import { DayHeading } from '../../../components/digest/DayHeading.js'
import { IconButton, QueryBoundary, Skeleton } from '../../../components/ui/index.js'
import { useLibraryQuery } from '../../../hooks/index.js'
import { DIGEST_TOPICS } from '../../../hooks/useReminders.js'
import { loadHome } from '../../../services/digest/loadHome.js'
import { useStyles, useTheme } from '../../../theme/index.js'
import { ComingUp } from './ComingUp.js'
import { PromptCard } from './PromptCard.js'
import { RecentMemories } from './RecentMemories.js'
import { RecentPeople } from './RecentPeople.js'
import { TodayCards } from './TodayCards.js'

export function TodayFeed ({ today }) {
  const router = useRouter()
  const { radii, sizes } = useTheme()
  const styles = useStyles(createStyles)
  const query = useLibraryQuery({ key: ['home', today], topics: ['prompt', ...DIGEST_TOPICS], load: (library) => loadHome(library, today) })
  const skeleton = <View style={styles.cards}><Skeleton height={228} radius={radii.card} /><Skeleton height={86} radius={radii.card} /></View>
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: sizes.tabScreenInset }}>
      <DayHeading date={today} title='On this day' trailing={<IconButton variant='plain' icon='calendar-outline' label='Browse other days' onPress={() => router.push('/on-this-day')} />} />
      <QueryBoundary query={query} skeleton={skeleton}>
        {({ day, prompt, upcomingItems }) => (
          <>
            <View style={styles.cards}>
              <TodayCards {...day} />
              {prompt && <PromptCard prompt={prompt} />}
            </View>
            <ComingUp items={upcomingItems} today={today} />
          </>
        )}
      </QueryBoundary>
      <RecentMemories />
      <RecentPeople />
    </ScrollView>
  )
}

const createStyles = ({ spacing }) => ({
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter }
})
