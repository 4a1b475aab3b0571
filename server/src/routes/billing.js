import { getUser } from '../accounts/users.js'
import { createPurchaseInUseError } from '../billing/errors.js'
import { getBillingStore, refreshSubscription } from '../billing/subscriptions.js'
import { defineObject, noContentSchema } from '../schemas/common.js'

const tokenSchema = { type: 'string', minLength: 1, maxLength: 65_536 }

export default async function billingRoutes (fastify) {
  fastify.post('/billing/purchases', {
    schema: {
      operationId: 'submitPurchase',
      summary: 'Verify a purchase with its store, and set the tier',
      body: defineObject({
        storeName: { type: 'string', enum: ['appStore', 'googlePlay'] },
        token: { ...tokenSchema, description: "Apple's signed transaction, or Google's purchase token" }
      }),
      response: { 200: { $ref: 'User#' } }
    }
  }, async ({ session: { userId }, body: { storeName, token } }) => {
    const purchaseId = await getBillingStore(fastify, storeName).getPurchaseId(token)
    const ownerId = await refreshSubscription(fastify, { storeName, purchaseId, claimantId: userId })
    if (ownerId !== userId) throw createPurchaseInUseError(userId)
    return getUser(fastify.pool, userId)
  })

  // A store sends a notification again after any error, so they can arrive repeated and out of order.
  const createNotificationHandler = (storeName) => async (request, reply) => {
    const purchaseId = await getBillingStore(fastify, storeName).readNotification(request)
    if (purchaseId) await refreshSubscription(fastify, { storeName, purchaseId })
    return reply.code(204).send()
  }

  fastify.post('/billing/app-store/notifications', {
    schema: {
      operationId: 'receiveAppStoreNotification',
      summary: 'Receive an App Store Server Notification, version 2',
      security: [],
      body: defineObject({ signedPayload: tokenSchema }),
      response: { 204: noContentSchema }
    }
  }, createNotificationHandler('appStore'))

  fastify.post('/billing/google-play/notifications', {
    schema: {
      operationId: 'receiveGooglePlayNotification',
      summary: 'Receive a real-time developer notification through an authenticated Pub/Sub push',
      security: [],
      body: defineObject({ message: defineObject({ data: tokenSchema }) }),
      response: { 204: noContentSchema }
    }
  }, createNotificationHandler('googlePlay'))
}
