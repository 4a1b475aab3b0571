import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedOutDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

const EMAIL = 'maja@example.com'
const STRONG_PASSPHRASE = 'lantern otter marmalade voyage'

async function submitPassphrase (passphrase, confirmation = passphrase) {
  const device = createSignedOutDevice()
  await device.account.requestCode(EMAIL)
  await device.account.signIn(EMAIL, device.server.getLatestCode(EMAIL))
  await device.account.setDisplayName('Maja Lindqvist')
  await renderScreen('/', device)
  fireEvent.changeText(await screen.findByLabelText('Recovery passphrase'), passphrase)
  fireEvent.changeText(screen.getByLabelText('Type it again'), confirmation)
  fireEvent.press(screen.getByRole('button', { name: 'Create my album' }))
}

test('opens the album after a strong, confirmed passphrase', async () => {
  await submitPassphrase(STRONG_PASSPHRASE)

  expect(await screen.findByRole('button', { name: 'Keep a memory' })).toBeOnTheScreen()
})

test.each(['password12345', 'Maja Lindqvist'])('refuses the guessable passphrase "%s"', async (passphrase) => {
  await submitPassphrase(passphrase)

  expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen()
})

test('refuses a confirmation that differs', async () => {
  await submitPassphrase(STRONG_PASSPHRASE, `${STRONG_PASSPHRASE}s`)

  expect(await screen.findByText('The two passphrases don’t match.')).toBeOnTheScreen()
})
