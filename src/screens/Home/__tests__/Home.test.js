import { fireEvent, screen } from '@testing-library/react-native'
import { getUpcomingDateIn } from '../../../../dev/demo/demoDates.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function createDeviceWithRosa (birthDate) {
  const device = await createSignedInDevice()
  await device.library.people.savePerson({ name: 'Rosa Lind', birthDate })
  return device
}

test('a birthday card opens the person', async () => {
  await renderScreen('/', await createDeviceWithRosa(getUpcomingDateIn(1952)))

  fireEvent.press(await screen.findByText(/^Rosa turns/))

  expect(await screen.findByRole('heading', { name: 'Rosa Lind' })).toBeOnTheScreen()
})

test('a day without items shows what is coming up', async () => {
  await renderScreen('/', await createDeviceWithRosa(getUpcomingDateIn(1952, 6)))

  expect(await screen.findByText('A quiet day')).toBeOnTheScreen()
  expect(screen.getByText('In 6 days')).toBeOnTheScreen()
})

test('the prompt opens the editor with its text as the title', async () => {
  const device = await createDeviceWithRosa(null)
  await device.library.prompts.downloadPrompts()
  await renderScreen('/', device)

  fireEvent.press(await screen.findByText('Write it down'))

  expect(await screen.findByDisplayValue(/\?$/)).toBeOnTheScreen()
})

test('a notification that was tapped before start-up opens its day', async () => {
  const device = await createDeviceWithRosa('1952-03-12')
  device.adapters.push.emitMessage({ href: '/on-this-day?date=2021-03-12' })

  await renderScreen('/', device)

  expect(await screen.findByText('Rosa turns 69')).toBeOnTheScreen()
})
