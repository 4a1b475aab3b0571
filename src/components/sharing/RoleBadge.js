import { View } from 'react-native'
import { ROLE_LABELS } from '../../domain/sharing/sharingText.js'
import { useTheme } from '../../theme/index.js'
import { Text } from '../ui/index.js'

const COLORS_BY_ROLE = { owner: ['primaryContainer', 'primary'], editor: ['secondaryContainer', 'secondary'], viewer: ['surfaceMuted', 'textSecondary'] }

export function RoleBadge ({ role }) {
  const { colors, radii, spacing } = useTheme()
  const [background, text] = COLORS_BY_ROLE[role]
  return (
    <View style={{ paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.round, backgroundColor: colors[background] }}>
      <Text variant='caption' color={text}>{ROLE_LABELS[role]}</Text>
    </View>
  )
}
