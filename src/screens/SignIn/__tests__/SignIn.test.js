import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedOutDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

const EMAIL = 'maja@example.com'

function submitEmail (email) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email)
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }))
}

async function renderCodeStep () {
  const device = await renderScreen('/sign-in', createSignedOutDevice())
  submitEmail(EMAIL)
  await screen.findByLabelText('Six-digit code')
  return device
}

const enterCode = (code) => fireEvent.changeText(screen.getByLabelText('Six-digit code'), code)
const getWrongCode = (server) => server.getLatestCode(EMAIL) === '000000' ? '111111' : '000000'

test('explains a malformed address beside its field', async () => {
  await renderScreen('/sign-in', createSignedOutDevice())

  submitEmail('maja@')

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen()
})

test('keeps the address when the server is unreachable', async () => {
  const { adapters } = await renderScreen('/sign-in', createSignedOutDevice())
  adapters.network.setOnline(false)

  submitEmail(EMAIL)

  expect(await screen.findByText(/can’t reach Kinleaf/)).toBeOnTheScreen()
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL)
})

test('asks a new user for a name after a pasted code with a space', async () => {
  const { server } = await renderCodeStep()

  enterCode(server.getLatestCode(EMAIL).replace(/^\d{3}/, '$& '))

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen()
})

test('reports a wrong code', async () => {
  const { server } = await renderCodeStep()

  enterCode(getWrongCode(server))

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen()
})

test('reports an expired code', async () => {
  const { server } = await renderCodeStep()
  server.state.codesByEmail.get(EMAIL).expiresAt = 0

  enterCode(server.getLatestCode(EMAIL))

  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen()
})

test('reports too many tries', async () => {
  const { server, account } = await renderCodeStep()
  const code = server.getLatestCode(EMAIL)
  await Promise.allSettled(Array.from({ length: 5 }, () => account.signIn(EMAIL, getWrongCode(server))))

  enterCode(code)

  expect(await screen.findByText(/Too many wrong tries/)).toBeOnTheScreen()
})
