import { signUp } from './flows/account.js'
import { addPerson, openTab } from './flows/people.js'
import { expect, test } from './support/fixtures.js'

test.use({ viewport: { width: 360, height: 640 } })

test('closing an editor with unsaved text asks first, and keeps the text', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await openTab(page, 'People')
  await page.getByRole('button', { name: 'New person' }).click()
  await page.getByLabel('Nickname').fill('Rosie')

  await page.getByRole('button', { name: 'Close' }).click()
  await page.getByRole('button', { name: 'Keep editing' }).click()

  await expect(page.getByLabel('Nickname')).toHaveValue('Rosie')
})

test('a person survives a reload', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await addPerson(page, { name: 'Rosa Lind' })

  await page.reload()

  await expect(page.getByRole('button', { name: 'Rosa Lind' })).toBeVisible()
})
