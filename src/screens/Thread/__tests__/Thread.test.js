import { fireEvent, screen } from '@testing-library/react-native'
import { createSharedDevices } from '../../../../dev/testing/createSharedDevices.js'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test('shows a comment that was written offline', async () => {
  const { member, postId } = await createSharedDevices('viewer')
  member.adapters.network.setOnline(false)
  await renderScreen(`/post/${postId}`, member)

  fireEvent.changeText(await screen.findByLabelText('Add a comment'), '1987')
  fireEvent.press(screen.getByRole('button', { name: 'Send' }))

  expect(await screen.findByText('1987')).toBeOnTheScreen()
})

test('names who reacted', async () => {
  const { member, postId } = await createSharedDevices('viewer')
  await renderScreen(`/post/${postId}`, member)

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Love' }))

  expect(await screen.findByText('❤️ You')).toBeOnTheScreen()
})
