import { runTransaction } from '../database/pool.js'
import { ApiError } from '../errors.js'
import { TIERS, TIERS_BY_PRODUCT_ID } from '../tiers.js'
import { createInvalidPurchaseError } from './errors.js'

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

/** @returns {import('./stores.js').BillingStore} */
export function getBillingStore ({ billingStores }, storeName) {
  if (!billingStores[storeName]) throw new ApiError(503, 'billing_not_configured', `storeName ${storeName} is not configured`)
  return billingStores[storeName]
}

/** Sets each user's tier from their active subscriptions, and returns the ids of those whose tier changed. */
async function updateTiers (client, userIds) {
  await client.query('SELECT FROM app_user WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [userIds])
  const { rows } = await client.query(`
    UPDATE app_user SET tier = entitlement.tier FROM (
      SELECT id, coalesce((
        SELECT tier FROM subscription WHERE user_id = target.id AND is_active
          AND NOT EXISTS (SELECT FROM subscription AS successor WHERE successor.replaced_purchase_id = subscription.purchase_id)
        ORDER BY array_position($2::text[], tier) DESC LIMIT 1
      ), 'free') AS tier FROM unnest($1::uuid[]) AS target (id)
    ) AS entitlement
    WHERE app_user.id = entitlement.id AND app_user.tier <> entitlement.tier RETURNING app_user.id`, [userIds, Object.keys(TIERS)])
  return rows.map((row) => row.id)
}

/** The owner is the account that the store names, otherwise the one that has the purchase, otherwise the claimant. */
async function saveSubscription (client, { storeName, purchaseId, claimantId, checkedAt, subscription }) {
  const { productId, accountId, isActive, expiresAt, replacedPurchaseId } = subscription
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [purchaseId])
  const { rows: [namedUser] } = await client.query('SELECT id FROM app_user WHERE id = $1', [UUID_PATTERN.test(accountId) ? accountId : null])
  const { rows: storedRows } = await client.query(
    'SELECT user_id FROM subscription WHERE store_name = $1 AND purchase_id IN ($2, $3) ORDER BY purchase_id = $2 DESC',
    [storeName, purchaseId, replacedPurchaseId]
  )
  const storedUserIds = storedRows.map((row) => row.user_id)
  const ownerId = namedUser?.id ?? storedUserIds[0] ?? claimantId
  if (!ownerId) return { changedUserIds: [] }

  // checked_at keeps a slow, older answer of the store from overwriting a newer one.
  await client.query(`
    INSERT INTO subscription AS stored (store_name, purchase_id, user_id, tier, is_active, expires_at, replaced_purchase_id, checked_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
    ON CONFLICT (store_name, purchase_id) DO UPDATE SET
      user_id = excluded.user_id, tier = excluded.tier, is_active = excluded.is_active, expires_at = excluded.expires_at,
      replaced_purchase_id = coalesce(stored.replaced_purchase_id, excluded.replaced_purchase_id), checked_at = excluded.checked_at
    WHERE stored.checked_at <= excluded.checked_at`,
  [storeName, purchaseId, ownerId, TIERS_BY_PRODUCT_ID.get(productId), isActive, new Date(expiresAt), replacedPurchaseId, checkedAt])
  return { ownerId, changedUserIds: await updateTiers(client, [...new Set([ownerId, ...storedUserIds])]) }
}

/**
 * Reads a purchase's current state from its store and applies it. Purchases, notifications and the expiry job all end here.
 * @returns {Promise<string | undefined>} The id of the one user whom the purchase serves.
 */
export async function refreshSubscription (services, { storeName, purchaseId, claimantId }) {
  const checkedAt = new Date()
  const subscription = await getBillingStore(services, storeName).getSubscription(purchaseId)
  if (!TIERS_BY_PRODUCT_ID.has(subscription.productId)) throw createInvalidPurchaseError(`productId ${subscription.productId} is not a plan`)
  const { ownerId, changedUserIds } = await runTransaction(services.pool, (client) =>
    saveSubscription(client, { storeName, purchaseId, claimantId, checkedAt, subscription }))
  services.realtime.emitToUsers(changedUserIds, 'account:changed', {})
  if (ownerId) await subscription.acknowledge?.()
  return ownerId
}

/** Ends a subscription without an answer from its store. */
export async function deactivateSubscription ({ pool, realtime }, { storeName, purchaseId }) {
  const changedUserIds = await runTransaction(pool, async (client) => {
    const { rows } = await client.query(
      'UPDATE subscription SET is_active = false WHERE store_name = $1 AND purchase_id = $2 AND expires_at < now() RETURNING user_id',
      [storeName, purchaseId]
    )
    return updateTiers(client, rows.map((row) => row.user_id))
  })
  realtime.emitToUsers(changedUserIds, 'account:changed', {})
}
