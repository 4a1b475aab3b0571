import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { connectSocket, listBodies, startDirectChat } from '../../../../dev/testing/chat.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function createDevices () {
  const maja = await createSignedInDevice()
  return { maja, nils: await createSignedInDevice({ server: maja.server, displayName: 'Nils' }) }
}

async function openChat () {
  const { maja, nils } = await createDevices()
  const chatId = await startDirectChat(maja.library, nils.library)
  await renderScreen(`/chat/${chatId}`, maja)
  return { maja, nils, chatId }
}

test('sends what was typed, and clears the field', async () => {
  const { nils, chatId } = await openChat()
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Coffee at three?')

  fireEvent.press(screen.getByRole('button', { name: 'Send' }))

  await waitFor(async () => expect(await listBodies(nils.library, chatId)).toEqual(['Coffee at three?']))
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('')
})

test('keeps the draft and disables Send while the socket is down', async () => {
  const { maja, chatId } = await openChat()
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought')

  act(() => { maja.library.socket.disconnect() })

  expect(screen.getByText('Needs connection')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
  expect(await maja.library.messages.getDraft(chatId)).toBe('Half a thought')
})

test("accepting a stranger's request shows their message", async () => {
  const { maja, nils } = await createDevices()
  const chatId = await nils.library.chats.openDirectChat(maja.email)
  await connectSocket(nils.library)
  await nils.library.messages.sendMessage(chatId, { body: 'We may be cousins' })
  await maja.library.sync.synchronize()
  await renderScreen(`/chat/${chatId}`, maja)

  fireEvent.press(await screen.findByRole('button', { name: 'Accept' }))

  expect(await screen.findByText('We may be cousins')).toBeOnTheScreen()
})
