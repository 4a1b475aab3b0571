import { screen } from '@testing-library/react-native'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test('marks this device', async () => {
  await renderScreen('/account/devices')

  expect(await screen.findByText('This device')).toBeOnTheScreen()
})
