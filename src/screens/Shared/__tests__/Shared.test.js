import { fireEvent, screen } from '@testing-library/react-native'
import { createSharedDevices } from '../../../../dev/testing/createSharedDevices.js'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test("shows a collection's posts after its invitation is accepted", async () => {
  const { member } = await createSharedDevices()
  await renderScreen('/shared', member)

  fireEvent.press(await screen.findByRole('button', { name: 'Accept' }))

  expect(await screen.findByText('Which summer was this?')).toBeOnTheScreen()
})

test("marks another member's post as new", async () => {
  const { member } = await createSharedDevices('viewer')

  await renderScreen('/shared', member)

  expect(await screen.findByText('New')).toBeOnTheScreen()
})
