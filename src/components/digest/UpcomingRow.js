import { useRouter } from 'expo-router'
import { formatRelativeDay, getCollectionNames, getItemDetail, getItemTitle } from '../../domain/digest/digestText.js'
import { joinDetails } from '../../domain/personText.js'
import { ListRow } from '../ui/index.js'
import { getItemHref } from './itemKinds.js'
import { ItemPicture } from './ItemPicture.js'

/** A DigestItem with the day on which it falls. Also takes the props of ListRow. */
export function UpcomingRow ({ item, today, ...props }) {
  const router = useRouter()
  // A birthday's title already says why it is listed.
  const detail = item.kind === 'birthday' ? '' : getItemDetail(item)
  return (
    <ListRow
      leading={<ItemPicture item={item} size={44} />}
      title={getItemTitle(item)}
      subtitle={joinDetails([formatRelativeDay(item.date, today), detail, ...getCollectionNames(item)])}
      onPress={() => router.push(getItemHref(item))}
      {...props}
    />
  )
}
