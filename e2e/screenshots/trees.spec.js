import { signUp } from '../flows/account.js'
import { goBack, openPerson, openTab } from '../flows/people.js'
import { addNewPerson, chooseMenuItem, createTree, getCard, getCardCenter, holdCard, openTree } from '../flows/trees.js'
import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

test('a first tree', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await openTab(page, 'Trees')
  await expect(page.getByText('Plant your family tree')).toBeVisible()
  await captureScreen(page, 'trees-empty')

  await createTree(page, 'The Bergs')
  await captureScreen(page, 'tree-empty')

  await addNewPerson(page, 'Anna')
  await addNewPerson(page, 'Bo')
  await captureScreen(page, 'tree-unlinked')
})

test('the demo tree', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  await openTab(page, 'Trees')
  await expect(page.getByText('23 people')).toBeVisible()
  await captureScreen(page, 'trees')

  await openTree(page, 'The Lind family')
  await captureScreen(page, 'tree-canvas')

  const target = await getCardCenter(page, 'Erik Lind')
  await holdCard(page, 'Rosa Lind')
  await page.mouse.move(target.x, target.y + 30, { steps: 8 })
  await page.mouse.up()
  await expect(page.getByRole('menuitem').last()).toBeInViewport()
  await captureScreen(page, 'tree-relation-picker')
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } })

  await getCard(page, 'Rosa Lind').click()
  await captureScreen(page, 'tree-selection')

  await page.getByRole('button', { name: 'Options for Rosa Lind' }).click()
  await chooseMenuItem(page, 'Edit links')
  await captureScreen(page, 'tree-links')

  await page.getByRole('dialog').getByRole('button', { name: 'Erik Lind' }).click()
  await expect(page.getByLabel('Wedding date')).toBeInViewport()
  await captureScreen(page, 'tree-couple')
  await page.getByRole('button', { name: 'Save' }).click()

  await page.getByRole('button', { name: 'Deselect' }).click()
  await page.getByRole('button', { name: 'Fit to screen' }).click()
  await captureScreen(page, 'tree-fitted')

  await page.getByRole('button', { name: 'Timeline' }).click()
  await expect(page.getByRole('button', { name: 'Pancakes for dinner' })).toBeVisible()
  await captureScreen(page, 'tree-timeline')

  await goBack(page)
  await goBack(page)
  await openPerson(page, 'Rosa Lind')
  await captureScreen(page, 'person-family')
})
