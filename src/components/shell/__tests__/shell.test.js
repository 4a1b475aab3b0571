import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedOutDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

afterEach(() => jest.restoreAllMocks())

test('redirects a route that the root stack does not list to Welcome while signed out', async () => {
  await renderScreen('/sync', createSignedOutDevice())

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen()
})

test('starts on a retry after the key store has failed', async () => {
  const device = createSignedOutDevice()
  jest.spyOn(console, 'error').mockImplementation(() => {})
  jest.spyOn(device.adapters.keyStore, 'getItem').mockRejectedValueOnce(new Error('keychain is unavailable'))
  await renderScreen('/', device)

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen()
})

test('explains a link that matches no route', async () => {
  await renderScreen('/no-such-route')

  expect(await screen.findByText('There’s nothing here')).toBeOnTheScreen()
})
