import { useRouter } from 'expo-router'
import { getSyncSummary } from '../../../components/sync/syncMessages.js'
import { ListRow } from '../../../components/ui/index.js'
import { useSyncState } from '../../../hooks/index.js'
import { SettingsSection } from '../components/SettingsSection.js'

export function SyncSection () {
  const router = useRouter()
  const { label, tone } = getSyncSummary(useSyncState())
  return (
    <SettingsSection title='Your album'>
      <ListRow icon='sync-outline' tone={tone} title='Sync' subtitle={label} hasChevron onPress={() => router.push('/sync')} />
    </SettingsSection>
  )
}
