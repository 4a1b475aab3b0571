import { screen } from '@testing-library/react-native'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test('says what the server can see', async () => {
  await renderScreen('/privacy')

  expect(await screen.findByText('Who shares with whom')).toBeOnTheScreen()
})
