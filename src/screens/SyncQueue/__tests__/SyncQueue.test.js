import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { unlockDevice } from '../../../../dev/testing/createTestDevice.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

const PERSON_ID = '7d5f0c0e-3a43-4f0b-9b0e-5d1c2f7a8b90'

const saveNickname = (library, nickname) => library.records.commit([{ entity: 'person', id: PERSON_ID, fields: { name: 'Rosa Lind', nickname } }])

/** Returns a device on which "Rosie" has lost a conflict to "Mormor". */
async function createConflictedDevice () {
  const device = await createSignedInDevice()
  await saveNickname(device.library, '')
  await device.library.sync.synchronize()
  const otherDevice = await unlockDevice(device.server, { email: device.email })
  await otherDevice.library.sync.synchronize()
  await saveNickname(device.library, 'Rosie')
  // The second edit is stamped later than the first, even within one millisecond.
  await saveNickname(otherDevice.library, 'Mor')
  await saveNickname(otherDevice.library, 'Mormor')
  await otherDevice.library.sync.synchronize()
  await device.library.sync.synchronize()
  return device
}

async function pressAndConfirm (label) {
  fireEvent.press(await screen.findByRole('button', { name: label }))
  await screen.findByRole('heading', { name: `${label} the other version?` })
  fireEvent.press(screen.getAllByRole('button', { name: label }).at(-1))
}

test('opens the list of pending changes from the offline banner', async () => {
  const device = await createSignedInDevice({ startsBackgroundWork: true })
  device.adapters.network.setOnline(false)
  await saveNickname(device.library, 'Rosie')
  await renderScreen('/settings', device)

  fireEvent.press(await screen.findByRole('button', { name: 'Offline. 1 change will sync later.' }))

  expect(await screen.findByText('Rosa Lind')).toBeOnTheScreen()
})

test('shows the differing field of both versions', async () => {
  await renderScreen('/sync', await createConflictedDevice())

  expect(await screen.findByText('Rosie')).toBeOnTheScreen()
  expect(screen.getByText('Mormor')).toBeOnTheScreen()
})

test('restores the other version', async () => {
  const { library } = await renderScreen('/sync', await createConflictedDevice())

  await pressAndConfirm('Restore')

  await screen.findByText('Other version restored.')
  expect((await library.records.get('person', PERSON_ID)).nickname).toBe('Rosie')
})

test('discards the other version and keeps the current one', async () => {
  const { library } = await renderScreen('/sync', await createConflictedDevice())

  await pressAndConfirm('Discard')

  await waitFor(() => expect(screen.queryByText('Rosie')).not.toBeOnTheScreen())
  expect((await library.records.get('person', PERSON_ID)).nickname).toBe('Mormor')
})
