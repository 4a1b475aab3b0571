import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function openQuickCapture () {
  const device = await createSignedInDevice()
  const personId = await device.library.people.savePerson({ name: 'Rosa Lind' })
  await renderScreen('/', device)
  fireEvent.press((await screen.findAllByRole('button', { name: 'Keep a memory' }))[0])
  return { ...device, personId }
}

test('disables Save until there is a person or text', async () => {
  await openQuickCapture()

  expect(await screen.findByRole('button', { name: 'Save moment' })).toBeDisabled()
})

test('saves a memory in three taps', async () => {
  const { library, personId } = await openQuickCapture()

  fireEvent.press(await screen.findByRole('radio', { name: 'Meal' }))
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Rosa Lind' }))
  fireEvent.press(await screen.findByRole('button', { name: 'Save meal with Rosa' }))

  await screen.findByText('Memory saved')
  expect(await library.memories.listMemories()).toMatchObject([{ type: 'meal', personIds: [personId] }])
})
