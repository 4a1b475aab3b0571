import { signUp } from '../flows/account.js'
import { openDrawerEntry } from '../flows/navigation.js'
import { openPerson, openTab } from '../flows/people.js'
import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

test('empty library', async ({ openDevice, server }) => {
  const { page } = await openDevice()
  await signUp(page, server)
  await expect(page.getByText('Add your first person')).toBeVisible()
  await captureScreen(page, 'home-empty')

  await openTab(page, 'People')
  await captureScreen(page, 'people-empty')

  await page.getByRole('button', { name: 'Add a person' }).click()
  await page.getByLabel('Date of birth').fill('31 April')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await expect(page.getByText('Enter a name.')).toBeVisible()
  await captureScreen(page, 'person-editor-errors')

  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Wilhelmina Charlotta Amalia von Rosenstierna-Oxenstierna III')
  await page.getByLabel('Date of birth').fill('abt 1890')
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible()
  await captureScreen(page, 'person-long-name')

  await page.goto('/memory/missing')
  await expect(page.getByText('This memory isn’t here')).toBeVisible()
  await captureScreen(page, 'memory-missing')
})

test('people', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  await captureScreen(page, 'home')

  await page.getByRole('button', { name: 'Keep a memory' }).click()
  await page.getByRole('radio', { name: 'Meal' }).click()
  await page.getByRole('checkbox').first().click()
  await captureScreen(page, 'quick-capture')

  await page.getByRole('button', { name: 'Find more people' }).click()
  await expect(page.getByRole('checkbox', { name: 'Amara Okafor' })).toBeVisible()
  await captureScreen(page, 'person-picker')

  await page.goto('/people')
  await expect(page.getByText('Amara Okafor')).toBeVisible()
  await captureScreen(page, 'people')

  await openPerson(page, 'Rosa Lind')
  await captureScreen(page, 'person-timeline')

  await page.getByRole('tab', { name: 'About' }).click()
  await captureScreen(page, 'person-about')

  await page.getByRole('button', { name: 'Edit person' }).click()
  await expect(page.getByLabel('Nickname')).toHaveValue('Rosie')
  await captureScreen(page, 'person-editor')
})

test('memories', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  await openDrawerEntry(page, 'Memories')
  await expect(page.getByRole('heading', { name: 'Memories', exact: true })).toBeVisible()
  await captureScreen(page, 'memories')

  await page.goto('/people')
  await openPerson(page, 'Carmen Núñez')
  await page.getByRole('button', { name: 'Carmen’s empanada' }).click()
  await expect(page.getByText('500 g flour', { exact: true })).toBeVisible()
  await captureScreen(page, 'memory')

  await page.getByRole('button', { name: 'Edit memory' }).click()
  await expect(page.getByLabel('Story')).toBeVisible()
  await captureScreen(page, 'memory-editor')
})
