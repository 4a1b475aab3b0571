import { useRouter } from 'expo-router'
import { ListRow } from '../../../components/ui/index.js'
import { createRecoverySheetHtml } from '../../../domain/recoverySheet.js'
import { useAccountState, useAction, useAdapters } from '../../../hooks/index.js'
import { SettingsSection } from '../components/SettingsSection.js'

export function SecuritySection () {
  const router = useRouter()
  const { printer } = useAdapters()
  const { user } = useAccountState()
  const printSheet = useAction(() => printer.printHtml(createRecoverySheetHtml(user)))
  return (
    <SettingsSection title='Security'>
      <ListRow icon='key-outline' title='Change your passphrase' hasChevron onPress={() => router.push('/account/passphrase')} />
      <ListRow icon='print-outline' title='Print a recovery sheet' subtitle='To write your passphrase on and keep safe' hasChevron onPress={printSheet.run} />
      <ListRow icon='phone-portrait-outline' title='Your devices' hasChevron onPress={() => router.push('/account/devices')} />
    </SettingsSection>
  )
}
