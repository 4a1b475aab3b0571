import { useRouter } from 'expo-router'
import { View } from 'react-native'
import { useSyncState } from '../../hooks/index.js'
import { useUploads } from '../../hooks/useUploads.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { Icon, Text, Touchable } from '../ui/index.js'
import { getSyncSummary } from './syncMessages.js'

/**
 * The sync state in Home's header. It opens the queue.
 * @param {{ isLibraryEmpty?: boolean }} props With nothing saved yet, the pill promises privacy instead.
 */
export function SyncStatusPill ({ isLibraryEmpty = false }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const router = useRouter()
  const { icon, label, tone, isSaved } = getSyncSummary(useSyncState(), useUploads())
  return (
    <Touchable onPress={() => router.push('/sync')} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors[`${tone}Container`] }]}>
        <Icon name={icon} size={13} color={tone} />
        <Text variant='label' color={tone} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
          {isSaved && isLibraryEmpty ? 'Only you can read this' : label}
        </Text>
      </View>
    </Touchable>
  )
}

const createStyles = ({ radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.md, paddingVertical: 5, borderRadius: radii.round },
  label: { flexShrink: 1 }
})
