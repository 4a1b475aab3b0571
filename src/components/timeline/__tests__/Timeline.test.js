import { fireEvent, screen } from '@testing-library/react-native'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function createDeviceWithMemories () {
  const device = await createSignedInDevice()
  const personId = await device.library.people.savePerson({ name: 'Rosa Lind', birthDate: '1950-03-12' })
  await device.library.memories.saveMemory({ type: 'meal', title: 'Midsummer lunch', date: '2019-06-21', personIds: [personId] })
  await device.library.memories.saveMemory({ type: 'event', title: 'The rose garden', date: '1988-05-04', personIds: [personId] })
  return { device, personId }
}

async function renderPersonTimeline () {
  const { device, personId } = await createDeviceWithMemories()
  await renderScreen(`/person/${personId}`, device)
  await screen.findByText('Midsummer lunch')
}

test("shows the person's age on a memory", async () => {
  await renderPersonTimeline()

  expect(screen.getByText(/Rosa was 38/)).toBeOnTheScreen()
})

test('a type hides other memories and life events', async () => {
  await renderPersonTimeline()

  fireEvent.press(screen.getByText('Events'))

  expect(await screen.findByText('The rose garden')).toBeOnTheScreen()
  expect(screen.queryByText(/^(Midsummer lunch|Born)$/)).toBeNull()
})

test('a jump starts at its decade', async () => {
  await renderPersonTimeline()

  fireEvent.press(screen.getByText('Jump to'))
  fireEvent.press(await screen.findByText('1980s'))

  expect(await screen.findByText('The rose garden')).toBeOnTheScreen()
  expect(screen.queryByText('Midsummer lunch')).toBeNull()
})

test("a tree's timeline holds its members' memories and births", async () => {
  const { device, personId } = await createDeviceWithMemories()
  const treeId = await device.library.trees.createTree({ name: 'The Linds', rootPersonId: personId })

  await renderScreen(`/tree/${treeId}/timeline`, device)

  expect(await screen.findByText('Midsummer lunch')).toBeOnTheScreen()
  expect(screen.getByText('Rosa Lind was born')).toBeOnTheScreen()
})
