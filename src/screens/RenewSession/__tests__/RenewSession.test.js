import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('syncs the queued change after an ended session is renewed', async () => {
  const device = await createSignedInDevice({ startsBackgroundWork: true })
  device.server.revokeSessions(device.email)
  await device.library.people.savePerson({ name: 'Rosa Lind' })
  await renderScreen('/settings', device)

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }))
  fireEvent.press(await screen.findByRole('button', { name: 'Send me a code' }))
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), device.server.getLatestCode(device.email))

  expect(await screen.findByText('All saved')).toBeOnTheScreen()
})
