import { signUp } from './flows/account.js'
import { collectConsoleProblems } from './flows/consoleProblems.js'
import { addPerson } from './flows/people.js'
import { expect, test } from './support/fixtures.js'

const LONG_PRESS_MS = 800

test('reopens a sheet that its backdrop has closed', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  const consoleProblems = collectConsoleProblems(page)
  await signUp(page, server)
  const heading = page.getByRole('dialog').getByRole('heading', { name: 'Keep a memory' })

  await page.getByRole('button', { name: 'Keep a memory' }).click()
  await expect(heading).toBeInViewport()
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } })
  await expect(heading).toBeHidden()
  await page.getByRole('button', { name: 'Keep a memory' }).click()

  await expect(heading).toBeInViewport()
  expect(consoleProblems).toEqual([])
})

test('runs the chosen action of a long-press menu', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await addPerson(page, { name: 'Rosa Lind' })

  await page.getByRole('button', { name: 'Rosa Lind' }).click({ delay: LONG_PRESS_MS })
  await page.getByRole('menuitem', { name: /^Edit/ }).click()

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Rosa Lind')
})
