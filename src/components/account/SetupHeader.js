import { useAccount, useAction } from '../../hooks/index.js'
import { Button, Header } from '../ui/index.js'

/** The header of the steps between the code and the open album. Signing out there loses nothing, so it does not ask. */
export function SetupHeader () {
  const account = useAccount()
  const { run: signOut } = useAction(account.signOut)
  return <Header leading={null} trailing={<Button variant='secondary' isCompact label='Sign out' onPress={signOut} />} />
}
