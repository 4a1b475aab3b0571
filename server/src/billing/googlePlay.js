import { ApiError } from '../errors.js'
import { createInvalidPurchaseError, createStoreUnavailableError } from './errors.js'

const REQUEST_TIMEOUT_MS = 15_000
/** A cancelled subscription lasts until its expiry. */
const ENTITLED_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'SUBSCRIPTION_STATE_CANCELED']
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410]

const getExpiryTime = ({ expiryTime }) => expiryTime ? Date.parse(expiryTime) : 0

/**
 * @param {object} options
 * @param {import('google-auth-library').AuthClient} options.apiClient
 * @param {import('google-auth-library').OAuth2Client} options.idTokenClient Verifies the token of a Pub/Sub push.
 * @returns {import('./stores.js').BillingStore}
 */
export function createGooglePlay ({ packageName, pushAudience, pushEmail, apiUrl, apiClient, idTokenClient }) {
  async function sendRequest (path, options) {
    const url = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`
    try {
      return (await apiClient.request({ url, timeout: REQUEST_TIMEOUT_MS, ...options })).data
    } catch (error) {
      // The token endpoint also answers 400, for a bad service account key.
      const isUnknownToken = UNKNOWN_TOKEN_STATUS_CODES.includes(error.status) && String(error.config?.url).startsWith(apiUrl)
      throw isUnknownToken ? createInvalidPurchaseError(`googlePlay answered ${error.status} for the token`) : createStoreUnavailableError('googlePlay', error)
    }
  }

  async function authenticatePush (authorization = '') {
    const createError = () => new ApiError(401, 'unauthorized', 'authorization header has no valid Pub/Sub token')
    const ticket = await idTokenClient.verifyIdToken({ idToken: authorization.replace(/^Bearer /, ''), audience: pushAudience }).catch(() => {
      throw createError()
    })
    const { email, email_verified: isEmailVerified } = ticket.getPayload()
    if (email !== pushEmail || !isEmailVerified) throw createError()
  }

  return {
    getPurchaseId: async (token) => token,

    async readNotification ({ headers, body }) {
      await authenticatePush(headers.authorization)
      const notification = JSON.parse(Buffer.from(body.message.data, 'base64').toString())
      if (notification.packageName !== packageName) return
      return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)?.purchaseToken
    },

    async getSubscription (purchaseId) {
      const tokenPath = `tokens/${encodeURIComponent(purchaseId)}`
      const purchase = await sendRequest(`subscriptionsv2/${tokenPath}`)
      // A deferred downgrade lists both products, and the one that has not started has no expiry.
      const [lineItem] = purchase.lineItems.toSorted((first, second) => getExpiryTime(second) - getExpiryTime(first))
      const expiresAt = getExpiryTime(lineItem)
      const isActive = ENTITLED_STATES.includes(purchase.subscriptionState) && expiresAt > Date.now()
      const needsAcknowledgement = isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
      const acknowledge = () => sendRequest(`subscriptions/${lineItem.productId}/${tokenPath}:acknowledge`, { method: 'POST', data: {} })
      return {
        productId: lineItem.productId,
        accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        isActive,
        expiresAt,
        // A purchase that is not paid yet replaces nothing.
        replacedPurchaseId: isActive ? purchase.linkedPurchaseToken : undefined,
        acknowledge: needsAcknowledgement ? acknowledge : undefined
      }
    }
  }
}
