import { deactivateSubscription, refreshSubscription } from '../billing/subscriptions.js'

/** How long a subscription outlasts its expiry while its store cannot be asked. */
const STORE_OUTAGE_GRACE_HOURS = 72

/** Asks the stores about each subscription whose period has ended, in case its notification was lost. */
export async function refreshExpiredSubscriptions (services) {
  const { rows } = await services.pool.query(`
    SELECT store_name AS "storeName", purchase_id AS "purchaseId", expires_at < now() - make_interval(hours => $1) AS "isOverdue"
    FROM subscription WHERE is_active AND expires_at < now()`, [STORE_OUTAGE_GRACE_HOURS])
  for (const { isOverdue, ...purchase } of rows) {
    try {
      await refreshSubscription(services, purchase)
    } catch (err) {
      services.log.error({ err }, 'could not refresh an expired subscription')
      if (isOverdue) await deactivateSubscription(services, purchase)
    }
  }
}
