import { fireEvent, screen } from '@testing-library/react-native'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test("opens a font's licence", async () => {
  await renderScreen('/licences')

  fireEvent.press(await screen.findByText('@expo-google-fonts/fraunces'))

  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen()
})
