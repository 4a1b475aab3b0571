import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { saveFamily } from '../../../../dev/testing/parseFamily.js'
import { createSignedInDevice, renderScreen } from '../../../../dev/testing/renderScreen.js'

async function renderFamily (text, fieldsByName) {
  const device = await createSignedInDevice()
  const treeId = await saveFamily(device.library, text, fieldsByName)
  await renderScreen(`/tree/${treeId}`, device)
  fireEvent(await screen.findByTestId('canvasArea'), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } })
  return device.library
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))
const pressMenuItem = async (name) => fireEvent.press(await screen.findByRole('menuitem', { name }))
const selectCard = async (name) => fireEvent(await screen.findByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } })

async function addRelative (buttonName, name) {
  await pressButton(buttonName)
  fireEvent.changeText(await screen.findByLabelText('Find a person'), name)
  await pressButton(new RegExp(`Add “${name}”`))
}

test('adds a child of both partners without dragging', async () => {
  const library = await renderFamily('Anna+Bo')

  await selectCard('Anna')
  await addRelative('Add child', 'Cy')
  await pressMenuItem('Anna and Bo')

  await waitFor(async () => expect(await library.records.count('relation')).toBe(3))
})

test('refuses a third parent in words that name the people', async () => {
  await renderFamily('Anna+Bo>Cy')

  await selectCard('Cy')
  await addRelative('Add parent', 'Di')

  expect(await screen.findByText('Cy already has two parents, Anna and Bo. Remove one of those links first.')).toBeOnTheScreen()
})

test('keeps an unreadable wedding date, with an error beside it', async () => {
  await renderFamily('Anna+Bo')
  await selectCard('Anna')
  await pressButton('Options for Anna')
  await pressMenuItem('Edit links')
  await pressButton('Partner')

  fireEvent.changeText(await screen.findByLabelText('Wedding date'), 'one summer')
  await pressButton('Save')

  expect(await screen.findByText('Try a date like 12 March 1950, 1950 or about 1890.')).toBeOnTheScreen()
})

test('opens a timeline of the tree', async () => {
  await renderFamily('Anna', { Anna: { birthDate: '1950' } })

  await pressButton('Timeline')

  expect(await screen.findByText('Anna was born')).toBeOnTheScreen()
})

test('says so when the tree is missing', async () => {
  await renderScreen('/tree/missing')

  expect(await screen.findByText('This tree isn’t here')).toBeOnTheScreen()
})
