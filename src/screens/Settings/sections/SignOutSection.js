import { formatCount, ListRow } from '../../../components/ui/index.js'
import { useAccount, useAction, useConfirm, useLibrary, useSyncState } from '../../../hooks/index.js'
import { SettingsSection } from '../components/SettingsSection.js'

/** Other versions never leave the device, so sign-out loses them just as it loses pending changes. */
function getConfirmation ({ pendingCount, otherVersionCount, uploadCount }) {
  const losses = [
    pendingCount > 0 && formatCount(pendingCount, 'unsynced change'),
    uploadCount > 0 && formatCount(uploadCount, 'unfinished upload'),
    otherVersionCount > 0 && formatCount(otherVersionCount, 'other version')
  ].filter(Boolean)
  if (losses.length === 0) {
    return {
      title: 'Sign out?',
      message: 'Your album will be removed from this phone. You’ll need your recovery passphrase to open it again.',
      confirmLabel: 'Sign out'
    }
  }
  return {
    title: 'Not everything has synced',
    message: `If you sign out now, ${losses.join(' and ')} will be lost for good. You’ll need your recovery passphrase to open the rest.`,
    confirmLabel: 'Sign out anyway',
    isDestructive: true
  }
}

export function SignOutSection () {
  const account = useAccount()
  const { uploads } = useLibrary()
  const syncState = useSyncState()
  const confirm = useConfirm()
  const { run: signOut } = useAction(async () => {
    const uploadCount = uploads.getState().uploads.length
    if (await confirm(getConfirmation({ ...syncState, uploadCount }))) await account.signOut()
  })
  return (
    <SettingsSection title='This phone'>
      <ListRow icon='log-out-outline' tone='error' title='Sign out' onPress={signOut} />
    </SettingsSection>
  )
}
