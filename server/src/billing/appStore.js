import { Status, VerificationStatus } from '@apple/app-store-server-library'
import { createInvalidPurchaseError, createStoreUnavailableError } from './errors.js'

function throwVerificationError (error) {
  if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw createStoreUnavailableError('appStore', error)
  throw createInvalidPurchaseError(`the signed data failed verification with status ${VerificationStatus[error.status]}`, error)
}

/**
 * A signed transaction only identifies a purchase. It stays valid after a refund, so the state always comes from Apple's API.
 * @param {{ verifier: import('@apple/app-store-server-library').SignedDataVerifier, apiClient: import('@apple/app-store-server-library').AppStoreServerAPIClient }} clients
 * @returns {import('./stores.js').BillingStore}
 */
export function createAppStore ({ verifier, apiClient }) {
  const decodeTransaction = (signedTransaction) => verifier.verifyAndDecodeTransaction(signedTransaction).catch(throwVerificationError)
  const getPurchaseId = async (signedTransaction) => (await decodeTransaction(signedTransaction)).originalTransactionId

  async function getLatestStatus (purchaseId) {
    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(purchaseId).catch((error) => {
      throw createStoreUnavailableError('appStore', error)
    })
    const latestStatus = groups.flatMap((group) => group.lastTransactions).find((item) => item.originalTransactionId === purchaseId)
    if (!latestStatus) throw createInvalidPurchaseError(`originalTransactionId ${purchaseId} is not a subscription`)
    return latestStatus
  }

  return {
    getPurchaseId,

    async readNotification ({ body }) {
      const { data } = await verifier.verifyAndDecodeNotification(body.signedPayload).catch(throwVerificationError)
      return data?.signedTransactionInfo && getPurchaseId(data.signedTransactionInfo)
    },

    async getSubscription (purchaseId) {
      const { status, signedTransactionInfo, signedRenewalInfo } = await getLatestStatus(purchaseId)
      const { productId, appAccountToken, expiresDate, revocationDate } = await decodeTransaction(signedTransactionInfo)
      const isInGracePeriod = status === Status.BILLING_GRACE_PERIOD
      const expiresAt = isInGracePeriod
        ? (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo).catch(throwVerificationError)).gracePeriodExpiresDate
        : expiresDate
      const isActive = (status === Status.ACTIVE || isInGracePeriod) && !revocationDate && expiresAt > Date.now()
      return { productId, accountId: appAccountToken?.toLowerCase(), isActive, expiresAt }
    }
  }
}
