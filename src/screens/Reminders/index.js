import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ITEM_ICONS } from '../../components/digest/itemKinds.js'
import { UpcomingRow } from '../../components/digest/UpcomingRow.js'
import { NotificationBanner } from '../../components/reminders/NotificationBanner.js'
import { ReminderTimeRow } from '../../components/reminders/ReminderTimeRow.js'
import { SectionedList } from '../../components/SectionedList.js'
import { Card, EmptyState, Header, Icon, QueryBoundary, Screen } from '../../components/ui/index.js'
import { formatDate } from '../../domain/dates/formatDate.js'
import { useLibraryPages, useToday } from '../../hooks/index.js'
import { DIGEST_TOPICS } from '../../hooks/useReminders.js'
import { useTheme } from '../../theme/index.js'
import { MutedPeopleRow } from './components/MutedPeopleRow.js'

const getMonthTitle = (item) => formatDate(item.date.slice(0, 'YYYY-MM'.length))

export default function Reminders () {
  const router = useRouter()
  const today = useToday()
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const query = useLibraryPages({ key: ['upcomingItems', today], topics: DIGEST_TOPICS, load: ({ digest }, page) => digest.listUpcoming(today, page) })
  const preferences = (
    <View style={{ gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }}>
      <NotificationBanner />
      <Card isPadded={false} style={{ paddingVertical: spacing.xs }}>
        <ReminderTimeRow />
        <MutedPeopleRow />
      </Card>
    </View>
  )
  const emptyState = (
    <EmptyState
      icon='notifications'
      title='Nothing coming up'
      message='Add someone’s birthday, or set a reminder when you write a memory.'
      action={{ label: 'Go to People', onPress: () => router.navigate('/people') }}
    />
  )
  return (
    <Screen header={<Header leading='menu' title='Reminders' />}>
      <QueryBoundary query={query}>
        {(items) => (
          <SectionedList
            items={items}
            getSectionTitle={getMonthTitle}
            renderItem={(item) => <UpcomingRow item={item} today={today} trailing={<Icon name={ITEM_ICONS[item.kind]} size={20} color='textSecondary' />} />}
            onEndReached={query.loadMore}
            ListHeaderComponent={preferences}
            ListEmptyComponent={emptyState}
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          />
        )}
      </QueryBoundary>
    </Screen>
  )
}
