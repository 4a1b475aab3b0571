import { signIn, signUp } from './flows/account.js'
import { openDrawerEntry } from './flows/navigation.js'
import { buyPlan, openPlans } from './flows/plans.js'
import { expect, test } from './support/fixtures.js'

test("a purchase raises the storage limit on the account's other device", async ({ openDevice, server }) => {
  const { page } = await openDevice()
  const { page: otherPage } = await openDevice()
  await signIn(otherPage, server, await signUp(page, server))
  await openDrawerEntry(otherPage, 'Settings')

  await openPlans(page)
  await buyPlan(page, 'Archive')

  await expect(otherPage.getByText('0 KB of 500 GB used')).toBeVisible()
})
