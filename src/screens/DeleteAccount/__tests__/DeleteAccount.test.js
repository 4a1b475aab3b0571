import { fireEvent, screen } from '@testing-library/react-native'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test('asks for a fresh code before deleting', async () => {
  await renderScreen('/account/delete')

  fireEvent.press(await screen.findByRole('button', { name: 'Send me a code' }))

  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen()
})
