import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test.each([
  ['Next day', '2021-03-11'],
  ['Previous day', '2021-03-13'],
  [/^Skip to/, '2021-02-01']
])('the button %s leads from %s to the birthday', async (name, date) => {
  const device = await createSignedInDevice()
  await device.library.people.savePerson({ name: 'Rosa Lind', birthDate: '1950-03-12' })
  await renderScreen(`/on-this-day?date=${date}`, device)

  fireEvent.press(await screen.findByRole('button', { name }))

  expect(await screen.findByText('Rosa turns 71')).toBeOnTheScreen()
})

test('shows today for an invalid date', async () => {
  await renderScreen('/on-this-day?date=2021-02-30')

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})
