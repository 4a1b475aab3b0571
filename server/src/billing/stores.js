import { readFileSync } from 'node:fs'
import { AppStoreServerAPIClient, SignedDataVerifier } from '@apple/app-store-server-library'
import { JWT, OAuth2Client } from 'google-auth-library'
import { createAppStore } from './appStore.js'
import { createGooglePlay } from './googlePlay.js'

/**
 * @typedef {object} BillingStore
 * @property {(token: string) => Promise<string>} getPurchaseId Verifies what the app sent.
 * @property {(request: { headers: object, body: object }) => Promise<string | undefined>} readNotification
 *   Authenticates a notification, and returns the id of the purchase that it is about.
 * @property {(purchaseId: string) => Promise<Subscription>} getSubscription Asks the store for the current state.
 *
 * @typedef {object} Subscription
 * @property {string} productId
 * @property {string} [accountId] The user id that the app gave the store. A purchase made outside the app has none.
 * @property {boolean} isActive
 * @property {number} expiresAt When to ask the store again, in milliseconds since 1970.
 * @property {string} [replacedPurchaseId]
 * @property {() => Promise<void>} [acknowledge] Set if the store refunds the purchase unless this is called.
 */

function createConfiguredAppStore ({ bundleId, appId, environment, issuerId, keyId, keyPath, rootCertificatePath }) {
  const checksRevocation = true
  return createAppStore({
    verifier: new SignedDataVerifier([readFileSync(rootCertificatePath)], checksRevocation, environment, bundleId, appId),
    apiClient: new AppStoreServerAPIClient(readFileSync(keyPath, 'utf8'), keyId, issuerId, bundleId, environment)
  })
}

function createConfiguredGooglePlay ({ keyPath, ...options }) {
  const { client_email: email, private_key: key } = JSON.parse(readFileSync(keyPath, 'utf8'))
  return createGooglePlay({
    ...options,
    apiUrl: 'https://androidpublisher.googleapis.com',
    apiClient: new JWT({ email, key, scopes: ['https://www.googleapis.com/auth/androidpublisher'] }),
    idTokenClient: new OAuth2Client()
  })
}

/** @returns {{ appStore?: BillingStore, googlePlay?: BillingStore }} Only the stores that are configured. */
export const createBillingStores = ({ appStore, googlePlay }) => ({
  appStore: appStore && createConfiguredAppStore(appStore),
  googlePlay: googlePlay && createConfiguredGooglePlay(googlePlay)
})
