import { fireEvent, screen } from '@testing-library/react-native'
import { renderScreen } from '../../../../dev/testing/renderScreen.js'

test('refuses a confirmation that differs', async () => {
  const { server } = await renderScreen('/account/passphrase')

  fireEvent.changeText(await screen.findByLabelText('Recovery passphrase'), 'lantern otter marmalade voyage')
  fireEvent.changeText(screen.getByLabelText('Type it again'), 'lantern otter marmalade')
  fireEvent.press(screen.getByRole('button', { name: 'Change passphrase' }))

  expect(await screen.findByRole('alert')).toBeOnTheScreen()
  expect(server.requests.filter(({ path }) => path === '/account/vault-key')).toEqual([])
})
