import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { getErrorMessage } from '../../components/ui/index.js'
import { TIERS } from '../../domain/tiers.js'
import { useAction, useAdapters, useLibrary, useSyncState } from '../../hooks/index.js'

const createSuccessNotice = (message) => ({ message, tone: 'secondary', icon: 'checkmark-circle' })
const createWarningNotice = (message) => ({ message, tone: 'warning', icon: 'information-circle' })

const PURCHASE_NOTICES = {
  active: (name) => createSuccessNotice(`Thank you. You’re now on ${name}.`),
  scheduled: (name) => createSuccessNotice(`You’ll move to ${name} when your current month ends.`),
  pending: (name) => createWarningNotice(`Your payment is waiting for approval. ${name} starts as soon as it goes through.`),
  cancelled: () => createWarningNotice('Purchase cancelled. You haven’t been charged.')
}

/** The store's prices, the screen's actions, and the Banner props that report the last action's result. */
export function usePlans (currentTier) {
  const { plans } = useLibrary()
  const { billing, haptics } = useAdapters()
  const { isOnline } = useSyncState()
  const [notice, setNotice] = useState(null)
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: plans.getPlans, enabled: isOnline, retry: false })
  const onError = (error) => setNotice({ message: getErrorMessage(error), tone: 'error', icon: 'alert-circle' })

  const purchase = useAction(async (tier) => {
    setNotice(null)
    const status = await plans.purchase(tier)
    if (status === 'active') haptics.signalSuccess()
    setNotice({ ...PURCHASE_NOTICES[status](TIERS[tier].name), pendingTier: status === 'pending' ? tier : undefined })
  }, { onError })

  const restore = useAction(async () => {
    setNotice(null)
    const tier = await plans.restore()
    setNotice(tier === 'free' ? createWarningNotice('We found no subscription on this store account.') : createSuccessNotice(`You’re on ${TIERS[tier].name}.`))
  }, { onError })

  const manage = useAction(billing.openSubscriptionSettings, { onError })
  const isApproved = notice?.pendingTier === currentTier

  return { isOnline, plansQuery, purchase, restore, manage, notice: isApproved ? PURCHASE_NOTICES.active(TIERS[currentTier].name) : notice }
}
