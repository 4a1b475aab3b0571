import { fireEvent, screen } from '@testing-library/react-native'
import { createSharedDevices } from '../../../../dev/testing/createSharedDevices.js'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test('offers an editor no way to invite', async () => {
  const { member, collectionId } = await createSharedDevices('editor')

  await renderScreen(`/collection/${collectionId}/members`, member)

  expect(await screen.findByText('Nils Lind (you)')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull()
})

test('explains an address that is already a member', async () => {
  const { owner, member, collectionId } = await createSharedDevices('viewer')
  await renderScreen(`/collection/${collectionId}/members`, owner)
  fireEvent.press(await screen.findByRole('button', { name: 'Invite someone' }))

  fireEvent.changeText(await screen.findByLabelText('E-mail address'), member.email)
  fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }))

  expect(await screen.findByText('They’re already a member, or have been invited.')).toBeOnTheScreen()
})
