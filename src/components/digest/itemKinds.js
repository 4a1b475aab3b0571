export const ITEM_ICONS = {
  birthday: 'gift-outline',
  death: 'flower-outline',
  wedding: 'heart-outline',
  event: 'ribbon-outline',
  memory: 'time-outline',
  reminder: 'notifications-outline'
}

/** Returns the screen that a DigestItem leads to. */
export const getItemHref = ({ memory, people }) => memory ? `/memory/${memory.id}` : `/person/${people[0].id}`
