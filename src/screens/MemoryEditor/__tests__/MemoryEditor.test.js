import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('saves a new memory', async () => {
  const { library } = await renderScreen('/memory/new')
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Midsummer lunch')

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  await screen.findByText('Memory saved')
  expect(await library.memories.listMemories()).toMatchObject([{ title: 'Midsummer lunch' }])
})

test('keeps the story when only the title is edited', async () => {
  const device = await createSignedInDevice()
  const id = await device.library.memories.saveMemory({ type: 'meal', title: 'Lunch', body: 'Herring and dill' })
  await renderScreen(`/memory/${id}/edit`, device)
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Midsummer lunch')

  fireEvent.press(screen.getByRole('button', { name: 'Save' }))

  await screen.findByText('Memory saved')
  expect(await device.library.memories.getMemory(id)).toMatchObject({ title: 'Midsummer lunch', body: 'Herring and dill' })
})
