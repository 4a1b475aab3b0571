import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('lists the person’s memories on the timeline', async () => {
  const device = await createSignedInDevice()
  const id = await device.library.people.savePerson({ name: 'Rosa Lind' })
  await device.library.memories.saveMemory({ type: 'meal', title: 'Midsummer lunch', personIds: [id] })

  await renderScreen(`/person/${id}`, device)

  expect(await screen.findByText('Midsummer lunch')).toBeOnTheScreen()
})

test('shows private notes on the About tab', async () => {
  const device = await createSignedInDevice()
  const id = await device.library.people.savePerson({ name: 'Rosa Lind', notes: 'Grows roses' })
  await renderScreen(`/person/${id}`, device)

  fireEvent.press(await screen.findByRole('tab', { name: 'About' }))

  expect(await screen.findByText('Grows roses')).toBeOnTheScreen()
})
