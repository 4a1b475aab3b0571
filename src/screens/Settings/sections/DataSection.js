import { useRouter } from 'expo-router'
import { ListRow } from '../../../components/ui/index.js'
import { SettingsSection } from '../components/SettingsSection.js'

export function DataSection () {
  const router = useRouter()
  return (
    <SettingsSection title='Your data'>
      <ListRow icon='shield-checkmark-outline' title='Privacy' subtitle='What we can and can’t see' hasChevron onPress={() => router.push('/privacy')} />
      <ListRow icon='download-outline' title='Export everything' hasChevron onPress={() => router.push('/account/export')} />
      <ListRow icon='document-text-outline' title='Licences' hasChevron onPress={() => router.push('/licences')} />
      <ListRow icon='trash-outline' tone='error' title='Delete account' hasChevron onPress={() => router.push('/account/delete')} />
    </SettingsSection>
  )
}
