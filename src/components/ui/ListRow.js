import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { IconDisc } from './IconDisc.js'
import { Text } from './Text.js'
import { Touchable } from './Touchable.js'

/**
 * One row of a list or a card, with its own side padding. It is a button if it has `onPress`.
 * @param {object} props
 * @param {import('react').ReactNode} props.title
 * @param {string} [props.titleVariant] `name` for a person.
 * @param {import('react').ReactNode} [props.subtitle]
 * @param {string} [props.icon] Shown on a disc of `tone`.
 * @param {'primary' | 'secondary' | 'warning' | 'error'} [props.tone] `error` also colours the title.
 * @param {import('react').ReactNode} [props.leading] Such as an Avatar.
 * @param {import('react').ReactNode} [props.trailing]
 * @param {boolean} [props.hasChevron]
 */
export function ListRow ({ title, titleVariant = 'bodyStrong', subtitle, icon, tone, leading, trailing, hasChevron = false, style, ...props }) {
  const styles = useStyles(createStyles)
  const Container = props.onPress ? Touchable : View
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={tone === 'error' ? 'error' : 'textPrimary'} numberOfLines={2}>{title}</Text>
        {Boolean(subtitle) && <Text variant='secondary' numberOfLines={3}>{subtitle}</Text>}
      </View>
      {trailing}
      {hasChevron && <Icon name='chevron-forward' size={18} color='textSecondary' />}
    </Container>
  )
}

const createStyles = ({ spacing }) => ({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  texts: { flex: 1 }
})
