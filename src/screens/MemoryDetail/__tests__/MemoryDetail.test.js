import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function renderMemory (values) {
  const device = await createSignedInDevice()
  const id = await device.library.memories.saveMemory({ type: 'meal', title: 'Midsummer lunch', ...values })
  await renderScreen(`/memory/${id}`, device)
}

test('renders the story’s Markdown', async () => {
  await renderMemory({ body: '**Herring** and dill' })

  expect(await screen.findByText('Herring and dill')).toBeOnTheScreen()
})

test('asks before deleting the memory', async () => {
  await renderMemory()
  fireEvent.press(await screen.findByRole('button', { name: 'More' }))

  fireEvent.press(await screen.findByText('Delete memory'))

  expect(await screen.findByText('Delete this memory?')).toBeOnTheScreen()
})
