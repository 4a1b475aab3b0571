import { expect } from '@playwright/test'

export async function openTab (page, name) {
  await page.getByRole('tab', { name }).click()
}

export async function goBack (page) {
  await page.getByRole('button', { name: 'Back' }).click()
}

/** Adds a person from any tab, and ends on the People tab. */
export async function addPerson (page, { name, birthDate = '' }) {
  await openTab(page, 'People')
  await page.getByRole('button', { name: 'New person' }).click()
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name)
  await page.getByLabel('Date of birth').fill(birthDate)
  await page.getByRole('button', { name: 'Save', exact: true }).click()
  await expect(page.getByRole('heading', { name })).toBeVisible()
  await goBack(page)
}

/** Opens a person's page from any tab. */
export async function openPerson (page, name) {
  await openTab(page, 'People')
  await page.getByLabel('Find a person').fill(name)
  await page.getByRole('button', { name }).first().click()
  await expect(page.getByRole('heading', { name })).toBeVisible()
}
