import { SwitchRow } from '../../../components/ui/index.js'
import { useAction, useImageConsent } from '../../../hooks/index.js'
import { SettingsSection } from '../components/SettingsSection.js'

export function PicturesSection () {
  const { hasConsent, ensureConsent, withdrawConsent } = useImageConsent()
  const changeConsent = useAction((isGiven) => isGiven ? ensureConsent() : withdrawConsent())
  return (
    <SettingsSection title='Pictures'>
      <SwitchRow
        icon='scan-outline'
        label='Find faces and read charts'
        hint='Sends our server a decrypted copy, which is never kept'
        value={hasConsent === true}
        onChange={changeConsent.run}
      />
    </SettingsSection>
  )
}
