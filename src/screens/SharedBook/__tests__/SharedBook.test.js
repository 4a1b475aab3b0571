import { screen } from '@testing-library/react-native'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test('a link to a book of another collection shows no access', async () => {
  await renderScreen('/shared-book/00000000-0000-4000-8000-000000000002')

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen()
})
