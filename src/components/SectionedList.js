import { FlashList } from '@shopify/flash-list'
import { useTheme } from '../theme/index.js'
import { SectionHeader } from './ui/index.js'

function insertSectionHeaders (items, getSectionTitle) {
  return items.flatMap((item, index) => {
    const sectionTitle = getSectionTitle(item)
    const isFirstOfSection = index === 0 || getSectionTitle(items[index - 1]) !== sectionTitle
    return isFirstOfSection ? [{ id: `section:${item.id}`, sectionTitle }, item] : [item]
  })
}

/**
 * A virtualised list of sorted `items`, with a header wherever `getSectionTitle` changes. Also takes the props of FlashList.
 * @param {{ items: { id: string }[], getSectionTitle?: (item: object) => string, renderItem: (item: object) => import('react').ReactNode }} props
 */
export function SectionedList ({ items, getSectionTitle, renderItem, ...props }) {
  const { spacing } = useTheme()
  return (
    <FlashList
      data={getSectionTitle ? insertSectionHeaders(items, getSectionTitle) : items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.sectionTitle ? 'section' : 'item'}
      renderItem={({ item }) => item.sectionTitle
        ? <SectionHeader title={item.sectionTitle} style={{ marginHorizontal: spacing.gutter }} />
        : renderItem(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      {...props}
    />
  )
}
