import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('stores the chosen theme mode', async () => {
  const { adapters } = await renderScreen('/settings')

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }))

  await waitFor(async () => expect(await adapters.keyValueStore.getItem('themeMode')).toBe('dark'))
})

test('warns that sign-out loses unsynced changes', async () => {
  const device = await createSignedInDevice()
  await device.library.people.savePerson({ name: 'Rosa Lind' })
  await device.library.sync.refreshCounts()
  await renderScreen('/settings', device)

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }))

  expect(await screen.findByText(/1 unsynced change will be lost/)).toBeOnTheScreen()
})

test('warns that sign-out loses unfinished uploads', async () => {
  const { library } = await renderScreen('/settings')
  jest.spyOn(library.uploads, 'getState').mockReturnValue({ uploads: [{ uploadState: 'local' }] })

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }))

  expect(await screen.findByText(/1 unfinished upload will be lost/)).toBeOnTheScreen()
})
