import { memo } from 'react'
import { View } from 'react-native'
import { PersonAvatar } from '../../../components/people/PersonAvatar.js'
import { Text } from '../../../components/ui/index.js'
import { formatLifeYears } from '../../../domain/dates/formatDate.js'
import { getFirstName } from '../../../domain/personRules.js'
import { getPersonSubtitle, joinDetails } from '../../../domain/personText.js'
import { CARD_HEIGHT, CARD_WIDTH } from '../../../domain/trees/layout/dimensions.js'
import { useStyles } from '../../../theme/index.js'

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }]

/**
 * A person on the canvas, centred on `x` and `y`. The canvas handles touches; `onActivate` is for screen readers.
 * Its text ignores the system's font size, because the card has a fixed size and the canvas zooms.
 * @param {{ person: object, x: number, y: number, isCompact?: boolean, state?: 'selected' | 'target' | 'pressed' | 'vacated' | 'lifted' }} props
 */
export const PersonCard = memo(function PersonCard ({ person, x, y, isCompact = false, state, onActivate }) {
  const styles = useStyles(createStyles)
  const details = joinDetails([formatLifeYears(person).replace('born ', ''), person.isSelf && 'You'])
  return (
    <View
      accessible
      role='button'
      aria-label={joinDetails([person.name, getPersonSubtitle(person)])}
      aria-selected={state === 'selected'}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(person.id)}
      style={[styles.card, !isCompact && styles.shadow, styles[state], { left: x - CARD_WIDTH / 2, top: y - CARD_HEIGHT / 2 }]}
    >
      <PersonAvatar person={person} size={isCompact ? 68 : 54} style={styles.avatar} />
      <Text variant={isCompact ? 'title' : 'nameSmall'} numberOfLines={1} allowFontScaling={false} selectable={false}>{getFirstName(person.name)}</Text>
      {!isCompact && <Text variant='caption' numberOfLines={1} allowFontScaling={false} selectable={false}>{details}</Text>}
    </View>
  )
})

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  shadow: { boxShadow: shadows.card },
  avatar: { marginBottom: spacing.xs, pointerEvents: 'none' },
  selected: { borderWidth: 2, borderColor: colors.primary, boxShadow: shadows.accent },
  target: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer, transform: [{ scale: 1.15 }] },
  pressed: { backgroundColor: colors.surfaceMuted },
  vacated: { borderStyle: 'dashed', borderColor: colors.connector, backgroundColor: colors.surfaceMuted },
  lifted: { borderWidth: 2, borderColor: colors.primary, boxShadow: shadows.floating, transform: [{ rotate: '-3deg' }] }
})
