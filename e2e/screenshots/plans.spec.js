import { signUp } from '../flows/account.js'
import { buyPlan, openPlans } from '../flows/plans.js'
import { expect, test } from '../support/fixtures.js'
import { captureScreen } from './captureScreen.js'

test('plans', async ({ openDevice, server }) => {
  const { context, page } = await openDevice()
  await signUp(page, server)
  await openPlans(page)
  await captureScreen(page, 'plans')

  await buyPlan(page, 'Archive')
  await captureScreen(page, 'plans-purchased')

  await context.setOffline(true)
  await expect(page.getByText('Connect to see prices')).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()
  await captureScreen(page, 'settings-plan')
})
