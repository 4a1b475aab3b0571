import { DEMO_LOGINS, DEMO_PASSPHRASE, seedDemo } from '../../dev/demo/seedDemo.js'
import { signIn } from '../flows/account.js'
import { expect, test as baseTest } from './fixtures.js'

export { expect }

export const test = baseTest.extend({
  /** The server, with the demo accounts. A worker's tests share them. */
  demoServer: [async ({ server }, use) => {
    await seedDemo(server)
    await use(server)
  }, { scope: 'worker', timeout: 180_000 }],

  /** `openDemoDevice(email?)` returns the `{ context, page }` of a device that is signed in, synced and on Home. */
  openDemoDevice: async ({ demoServer, openDevice }, use) => {
    await use(async (email = DEMO_LOGINS[0].email) => {
      const device = await openDevice()
      await signIn(device.page, demoServer, { email, passphrase: DEMO_PASSPHRASE })
      await expect(device.page.getByRole('button', { name: 'All saved' })).toBeVisible({ timeout: 60_000 })
      return device
    })
  }
})
