import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { createFakeNotifications } from '../../../../dev/adapters/fakeNotifications.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function createDeviceWithRosa (options) {
  const device = await createSignedInDevice(options)
  await device.library.people.savePerson({ name: 'Rosa Lind', birthDate: '1950-03-12' })
  return device
}

async function submitText (openerText, label, text, buttonName) {
  await waitFor(() => expect(screen.getByText(openerText)).toBeEnabled())
  fireEvent.press(screen.getByText(openerText))
  fireEvent.changeText(await screen.findByLabelText(label), text)
  fireEvent.press(screen.getByRole('button', { name: buttonName }))
}

test('muting a person removes their birthday', async () => {
  await renderScreen('/reminders', await createDeviceWithRosa())
  await screen.findByText(/^Rosa turns/)

  fireEvent.press(screen.getByText('Muted people'))
  fireEvent.press(await screen.findByRole('checkbox', { name: /Rosa Lind/ }))

  expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen()
})

test('explains a denied permission', async () => {
  const device = await createDeviceWithRosa({ adapters: { notifications: createFakeNotifications({ hasPermission: false }) } })
  await device.library.notificationScheduler.updateSchedule()

  await renderScreen('/reminders', device)

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
})

test('saves a typed reminder time', async () => {
  await renderScreen('/reminders')

  await submitText('Reminder time', 'Time', '7:30 pm', 'Save')

  expect(await screen.findByText('19:30')).toBeOnTheScreen()
})

test('the editor saves a reminder with its memory', async () => {
  const { library } = await renderScreen('/memory/new')

  await submitText('Remind me', 'Day', '12 March 2090', 'Set reminder')
  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  await waitFor(async () => expect(await library.records.list('reminder')).toMatchObject([{ schedule: { date: '2090-03-12', time: '08:00' } }]))
})

test('the editor refuses a reminder in the past', async () => {
  await renderScreen('/memory/new')

  await submitText('Remind me', 'Day', '12 March 1990', 'Set reminder')

  expect(await screen.findByText('Choose a date and time in the future.')).toBeOnTheScreen()
})
