import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { getCollectionNames, getItemDetail, getItemTitle } from '../../domain/digest/digestText.js'
import { getCoverMedia } from '../../domain/mediaRules.js'
import { joinDetails } from '../../domain/personText.js'
import { useStyles } from '../../theme/index.js'
import { MediaImage } from '../media/MediaImage.js'
import { PhotoScrim } from '../media/PhotoScrim.js'
import { PersonAvatar } from '../people/PersonAvatar.js'
import { Card, IconDisc, ListRow, Text } from '../ui/index.js'
import { ITEM_ICONS, getItemHref } from './itemKinds.js'
import { ItemPicture } from './ItemPicture.js'

const MAX_AVATAR_COUNT = 3

export const getItemCover = (item) => item.memory && getCoverMedia(item.memory.media)

/** Returns `items` with one that has a picture at the front. A memory, being listed last, wins over a milestone. */
export function moveCoverItemFirst (items) {
  const coverItem = items.filter(getItemCover).at(-1)
  return coverItem ? [coverItem, ...items.filter((item) => item !== coverItem)] : items
}

/** A DigestItem. With `canBeLarge`, a memory's picture fills the card. */
export function DigestCard ({ item, canBeLarge = true }) {
  const router = useRouter()
  const styles = useStyles(createStyles)
  const cover = canBeLarge && getItemCover(item)
  const title = getItemTitle(item)
  const detail = joinDetails([getItemDetail(item), ...getCollectionNames(item)])
  const cardProps = { isPadded: false, 'aria-label': `${title}, ${detail}`, onPress: () => router.push(getItemHref(item)) }
  if (!cover) {
    return (
      <Card {...cardProps}>
        <ListRow leading={<ItemPicture item={item} size={52} />} title={title} titleVariant='name' subtitle={detail} trailing={<IconDisc icon={ITEM_ICONS[item.kind]} size={44} />} style={styles.row} />
      </Card>
    )
  }
  return (
    <Card {...cardProps}>
      <MediaImage media={cover} isSharp />
      <PhotoScrim />
      <View style={styles.overlay}>
        <View style={styles.avatars}>
          {item.memory.people.slice(0, MAX_AVATAR_COUNT).map((person) => <View key={person.id} style={styles.avatar}><PersonAvatar person={person} size={30} /></View>)}
        </View>
        <View>
          <Text variant='overline' color='onPhoto' numberOfLines={1}>{detail}</Text>
          <Text variant='title' color='onPhoto' numberOfLines={2}>{title}</Text>
        </View>
      </View>
    </Card>
  )
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: { paddingVertical: spacing.lg },
  overlay: { minHeight: 226, justifyContent: 'space-between', padding: spacing.lg },
  avatars: { flexDirection: 'row', justifyContent: 'flex-end' },
  avatar: { marginLeft: -spacing.md, borderRadius: radii.round, borderWidth: 2, borderColor: colors.onPhoto }
})
