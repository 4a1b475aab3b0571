import { expect } from '@playwright/test'
import { openDrawerEntry } from './navigation.js'

/** Goes from a tab to the Plans screen, and waits for the prices. */
export async function openPlans (page) {
  await openDrawerEntry(page, 'Settings')
  await page.getByRole('button', { name: /See plans/ }).click()
  await expect(page.getByRole('radio', { name: /Archive.*\$9\.99/ })).toBeVisible()
}

/** Upgrades on the open Plans screen. */
export async function buyPlan (page, planName) {
  await page.getByRole('radio', { name: new RegExp(planName) }).click()
  await page.getByRole('button', { name: `Upgrade to ${planName}` }).click()
  await expect(page.getByText(`You’re now on ${planName}.`)).toBeVisible()
}
