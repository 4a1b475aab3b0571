import { createEmail, enterPassphrase, signUp, waitForHome } from './flows/account.js'
import { expect, test } from './support/fixtures.js'

async function continueWithGoogle ({ openDevice, server }, claims) {
  const { page } = await openDevice()
  await server.setLoginClaims({ sub: claims.email, email_verified: true, ...claims })
  await page.goto('/')
  await page.getByRole('button', { name: 'Continue with Google' }).click()
  return page
}

test('Google signs in to the account of the same address, which the passphrase unlocks', { tag: '@social-login' }, async ({ openDevice, server }) => {
  const { email } = await signUp((await openDevice()).page, server)

  const page = await continueWithGoogle({ openDevice, server }, { email, hd: 'example.com' })
  await enterPassphrase(page)

  await waitForHome(page)
  await expect(page.getByRole('heading', { name: 'Welcome, Maja' })).toBeVisible()
})

test('an address that Google does not vouch for is sent to the e-mail code', { tag: '@social-login' }, async ({ openDevice, server }) => {
  const page = await continueWithGoogle({ openDevice, server }, { email: createEmail() })

  await expect(page.getByText('We couldn’t confirm that address')).toBeVisible()
})
