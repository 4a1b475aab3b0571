import { useRouter } from 'expo-router'
import { DigestCard, moveCoverItemFirst } from '../../../components/digest/DigestCard.js'
import { Button, Card, ListRow } from '../../../components/ui/index.js'

export function TodayCards ({ items, hasMore }) {
  const router = useRouter()
  const openDigest = () => router.push('/on-this-day')
  if (items.length === 0) {
    return (
      <Card isPadded={false} onPress={openDigest}>
        <ListRow icon='sunny-outline' title='A quiet day' titleVariant='name' subtitle='Nothing from earlier years falls on today. Look at the days around it.' hasChevron />
      </Card>
    )
  }
  return (
    <>
      {moveCoverItemFirst(items).map((item, index) => <DigestCard key={item.id} item={item} canBeLarge={index === 0} />)}
      {hasMore && <Button variant='secondary' isCompact label='More from this day' onPress={openDigest} />}
    </>
  )
}
