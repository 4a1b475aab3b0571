import { expect, test } from '../support/demoFixtures.js'
import { captureScreen } from './captureScreen.js'

const SCREENS = [
  ['devices', '/account/devices', 'This device'],
  ['change-passphrase', '/account/passphrase', 'Change your passphrase'],
  ['export', '/account/export', 'Create the export'],
  ['delete-account', '/account/delete', 'Your whole album goes'],
  ['privacy', '/privacy', 'Your album is yours'],
  ['licences', '/licences', 'open-source libraries']
]

test('account settings', async ({ openDemoDevice }) => {
  const { page } = await openDemoDevice()
  for (const [name, path, expectedText] of SCREENS) {
    await page.goto(path)
    await expect(page.getByText(expectedText)).toBeVisible()
    await captureScreen(page, name)
  }
})
