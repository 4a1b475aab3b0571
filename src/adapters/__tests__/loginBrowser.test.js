import { openAuthSessionAsync } from 'expo-web-browser'
import { loginBrowser } from '../loginBrowser.js'

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))

test.each([
  [{ type: 'success', url: 'kinleaf://welcome?code=a' }, 'kinleaf://welcome?code=a'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null]
])('converts the result %j to %s', async (result, expectedUrl) => {
  openAuthSessionAsync.mockResolvedValue(result)

  expect(await loginBrowser.openLogin('https://accounts.example.org')).toBe(expectedUrl)
})
