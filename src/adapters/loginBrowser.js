import { openAuthSessionAsync } from 'expo-web-browser'

export const loginBrowser = {
  /** Android also hands this address to the router, so it names the screen that is already open. */
  returnUrl: 'kinleaf://welcome',

  /** Resolves to the address that the login returned to, or null if the user closed the browser. */
  async openLogin (url) {
    const result = await openAuthSessionAsync(url, loginBrowser.returnUrl)
    return result.type === 'success' ? result.url : null
  }
}
