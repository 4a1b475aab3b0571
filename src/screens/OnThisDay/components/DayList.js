import { FlashList } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { DigestCard } from '../../../components/digest/DigestCard.js'
import { EmptyState, QueryBoundary } from '../../../components/ui/index.js'
import { addDays } from '../../../domain/dates/dayArithmetic.js'
import { formatDate } from '../../../domain/dates/formatDate.js'
import { useLibraryQuery } from '../../../hooks/index.js'
import { DIGEST_TOPICS } from '../../../hooks/useReminders.js'
import { useTheme } from '../../../theme/index.js'

async function loadDay (digest, date) {
  const [nextDay] = await digest.listDayCounts(addDays(date, 1), { limit: 1 })
  return { ...await digest.getDay(date), nextDate: nextDay?.date }
}

export function DayList ({ date, onShowDate }) {
  const router = useRouter()
  const { spacing } = useTheme()
  const insets = useSafeAreaInsets()
  const query = useLibraryQuery({ key: ['digestDay', date], topics: DIGEST_TOPICS, load: ({ digest }) => loadDay(digest, date) })
  const getEmptyAction = (nextDate) => nextDate
    ? { label: `Skip to ${formatDate(nextDate, { includeYear: false })}`, onPress: () => onShowDate(nextDate) }
    : { label: 'Add a memory', onPress: () => router.push('/memory/new') }
  return (
    <QueryBoundary query={query}>
      {({ items, nextDate }) => items.length === 0
        ? <EmptyState icon='sunny' title='A quiet day' message='No birthdays, anniversaries or memories fall on it. Swipe to see another day.' action={getEmptyAction(nextDate)} />
        : (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <View style={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }}><DigestCard item={item} /></View>}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
          />
          )}
    </QueryBoundary>
  )
}
