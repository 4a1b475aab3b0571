import { fireEvent, screen } from '@testing-library/react-native'
import { saveFamily } from '../../../../dev/testing/parseFamily.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

test('creates a tree and opens it', async () => {
  await renderScreen('/trees')

  fireEvent.press(await screen.findByRole('button', { name: 'Start a tree' }))
  fireEvent.changeText(await screen.findByLabelText('Name of the tree'), 'The Bergs')
  fireEvent.press(screen.getByRole('button', { name: 'Create tree' }))

  expect(await screen.findByRole('button', { name: 'Add the first person' })).toBeOnTheScreen()
})

test('shows how many people a tree has', async () => {
  const device = await createSignedInDevice()
  await saveFamily(device.library, 'Anna+Bo>Cy')

  await renderScreen('/trees', device)

  expect(await screen.findByText('3 people')).toBeOnTheScreen()
})
