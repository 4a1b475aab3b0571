import { screen } from '@testing-library/react-native'
import { createSharedDevices } from '../../../../dev/testing/createSharedDevices.js'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test.each([['editor', 1], ['viewer', 0]])('shows the role %s %i buttons that add memories', async (role, expectedCount) => {
  const { member, collectionId } = await createSharedDevices(role)

  await renderScreen(`/collection/${collectionId}`, member)

  expect(await screen.findByText('Picnic')).toBeOnTheScreen()
  expect(screen.queryAllByRole('button', { name: 'Add memories' })).toHaveLength(expectedCount)
})

test('tells a non-member that they have no access', async () => {
  await renderScreen('/collection/unknown')

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen()
})
