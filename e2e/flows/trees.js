import { expect } from '@playwright/test'
import { openTab } from './people.js'

/** A card's name is the person's, followed by their relation and years if they have any. */
export const getCard = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}( ·|$)`) })

export async function createTree (page, name) {
  await openTab(page, 'Trees')
  await page.getByRole('button', { name: 'New tree' }).click()
  await page.getByLabel('Name of the tree').fill(name)
  await page.getByRole('button', { name: 'Create tree' }).click()
  await expect(page.getByRole('heading', { name })).toBeVisible()
}

export async function openTree (page, name) {
  await openTab(page, 'Trees')
  await page.getByText(name).click()
  await expect(page.getByRole('button', { name: 'Fit to screen' })).toBeVisible()
}

/** Adds a new person through a button of the toolbar or of the selected person. */
export async function addNewPerson (page, name, buttonName = 'Add') {
  await page.getByRole('button', { name: buttonName, exact: true }).click()
  await page.getByRole('dialog').getByLabel('Find a person').fill(name)
  await page.getByRole('button', { name: `Add “${name}”` }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(getCard(page, name)).toBeVisible()
}

export async function chooseMenuItem (page, name) {
  await page.getByRole('menuitem', { name }).click()
  await expect(page.getByRole('menuitem', { name })).toBeHidden()
}

/** Waits until the card has stopped moving. */
export async function getCardCenter (page, name) {
  const card = await getCard(page, name).elementHandle()
  await card.waitForElementState('stable')
  const { x, y, width, height } = await card.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

export async function dragPointer (page, start, end) {
  await page.mouse.move(start.x, start.y)
  await page.mouse.down()
  await page.mouse.move(end.x, end.y, { steps: 12 })
  await page.mouse.up()
}

export async function dragCardOnto (page, name, targetName) {
  const end = await getCardCenter(page, targetName)
  await dragPointer(page, await getCardCenter(page, name), end)
}

/** Presses a card until its lifted copy appears, and leaves the pointer down. */
export async function holdCard (page, name) {
  const { x, y } = await getCardCenter(page, name)
  const cardCopies = page.getByLabel(await getCard(page, name).getAttribute('aria-label'), { exact: true })
  const restingCount = await cardCopies.count()
  await page.mouse.move(x, y)
  await page.mouse.down()
  await expect(cardCopies).toHaveCount(restingCount + 1)
}
