import { useRouter } from 'expo-router'
import { UpcomingRow } from '../../../components/digest/UpcomingRow.js'
import { ListRow, SectionHeader } from '../../../components/ui/index.js'
import { useTheme } from '../../../theme/index.js'

export function ComingUp ({ items, today }) {
  const router = useRouter()
  const { spacing } = useTheme()
  if (items.length === 0) return null
  return (
    <>
      <SectionHeader title='Coming up' style={{ marginHorizontal: spacing.gutter, paddingTop: spacing.xl, paddingBottom: 0 }} />
      {items.map((item) => <UpcomingRow key={item.id} item={item} today={today} />)}
      <ListRow icon='notifications-outline' title='All reminders' hasChevron onPress={() => router.navigate('/reminders')} />
    </>
  )
}
