import { useRouter } from 'expo-router'
import { useDrawerStatus } from 'expo-router/drawer'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAccountState, useAdapters } from '../../hooks/index.js'
import { useUnreadCount } from '../../hooks/useChats.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { UnreadBadge, formatUnreadLabel } from '../chat/UnreadBadge.js'
import { Icon, Text, Touchable } from '../ui/index.js'
import { DRAWER_ENTRIES } from './drawerEntries.js'
import { ThemeModeSwitch } from './ThemeModeSwitch.js'
import { Wordmark } from './Wordmark.js'

export function DrawerContent ({ state, navigation }) {
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const router = useRouter()
  const { app } = useAdapters()
  const { user } = useAccountState()
  const unreadCount = useUnreadCount()
  const isOpen = useDrawerStatus() === 'open'

  function openEntry (entry) {
    navigation.closeDrawer()
    router.navigate(entry.href)
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.lg }]}
    >
      <View style={styles.heading}>
        <Wordmark />
        <Text variant='secondary' numberOfLines={2}>{user.displayName}’s family album</Text>
      </View>
      <View role='navigation' style={styles.entries}>
        {DRAWER_ENTRIES.map((entry) => {
          const isSelected = entry.routeName === state.routes[state.index].name
          const badgeCount = entry.hasUnreadBadge ? unreadCount : 0
          return (
            <Touchable key={entry.href} aria-label={formatUnreadLabel(entry.label, badgeCount)} aria-selected={isSelected} onPress={() => openEntry(entry)} style={[styles.entry, isSelected && styles.selected]}>
              <Icon name={isSelected ? entry.icon : `${entry.icon}-outline`} color={isSelected ? 'primary' : 'textSecondary'} />
              <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'primary' : 'textPrimary'} style={styles.label}>{entry.label}</Text>
              <UnreadBadge count={badgeCount} />
            </Touchable>
          )
        })}
      </View>
      <View style={styles.footer}>
        <ThemeModeSwitch />
        <Text variant='caption' align='center'>Version {app.version}</Text>
      </View>
    </ScrollView>
  )
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.md },
  heading: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  entries: { flexGrow: 1, gap: 2 },
  entry: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg, borderRadius: radii.sheet },
  selected: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xs }
})
