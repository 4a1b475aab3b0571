import { playMatch } from '../flows/game.js'
import { openDrawerEntry } from '../flows/navigation.js'
import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

test('chats', async ({ openDemoDevice }) => {
  const { context, page } = await openDemoDevice()
  await page.goto('/chats')
  await expect(page.getByRole('button', { name: 'Midsummer at the lake' })).toBeVisible()
  await captureScreen(page, 'chats')

  await page.getByRole('button', { name: 'Midsummer at the lake' }).click()
  await expect(page.getByText('It floats!')).toBeVisible()
  await captureScreen(page, 'chat-group')

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'New chat' }).click()
  await page.getByRole('radio', { name: 'Group' }).click()
  await page.getByRole('checkbox', { name: 'Rosa Lind' }).click()
  await captureScreen(page, 'chat-new')

  await page.getByRole('button', { name: 'Close' }).click()
  await page.getByRole('button', { name: 'Nils Lind' }).click()
  await expect(page.getByText('8 of 10')).toBeVisible()
  await context.setOffline(true)
  await page.getByRole('textbox', { name: 'Message' }).fill('Only eight?')
  await captureScreen(page, 'chat-offline')
})

test('the game', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  await openDrawerEntry(page, 'Game')
  await expect(page.getByRole('button', { name: 'Play Match' })).toBeEnabled()
  await captureScreen(page, 'game')

  await page.getByRole('button', { name: 'Play Reconstruct' }).click()
  await page.getByRole('button', { name: 'Tile 1,' }).hover()
  await page.mouse.down()
  const target = await page.getByRole('button', { name: 'row 1, column 1' }).boundingBox()
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 })
  await page.mouse.up()
  await expect(page.getByRole('button', { name: 'Tile 1, row 1, column 1' })).toBeVisible()
  await page.getByRole('button', { name: 'Tile 5,' }).click()
  await captureScreen(page, 'game-reconstruct')

  await page.getByRole('button', { name: 'Close' }).click()
  await page.getByRole('button', { name: 'Challenge a friend' }).click()
  await page.getByRole('radio', { name: 'Nils Lind' }).click()
  await expect(page.getByText('Your friend gets these')).toBeVisible()
  await captureScreen(page, 'game-challenge')

  await page.getByRole('button', { name: 'Close' }).click()
  await page.getByRole('button', { name: 'Play Match' }).click()
  const anyName = /^(?!Close|Next face|See results)/
  await page.getByText('Face 1 of 10').waitFor()
  await page.getByRole('button', { name: anyName }).first().click()
  await captureScreen(page, 'game-match')
  await playMatch(page, () => anyName)
  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible()
  await captureScreen(page, 'game-results')
})
