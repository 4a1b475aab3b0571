import { Banner, Button, Text, getErrorMessage } from '../../../components/ui/index.js'
import { TIERS, isLowerTier } from '../../../domain/tiers.js'

/** The main button for the selected plan, or the reason that it cannot be bought. */
export function PlanAction ({ selectedTier, currentTier, price, isOnline, plansQuery, purchase, manage }) {
  const { name } = TIERS[selectedTier]
  if (!isOnline) return <Banner icon='cloud-offline-outline' message='You’re offline. Connect to see prices or change your plan.' />
  if (currentTier === 'free' && selectedTier === 'free') return <Button label='You’re on Free' variant='neutral' isDisabled />
  if (selectedTier === currentTier) return <Button label='Manage subscription' variant='secondary' onPress={manage.run} />
  if (selectedTier === 'free') {
    return (
      <>
        <Button label='Cancel in the store' variant='secondary' onPress={manage.run} />
        <Text variant='caption' align='center'>You keep your plan until the month ends, and nothing is deleted.</Text>
      </>
    )
  }
  if (!price && !plansQuery.isFetching) {
    return <Banner icon='storefront-outline' message={getErrorMessage({ code: 'store_unavailable' })} action={{ label: 'Retry', onPress: plansQuery.refetch }} />
  }
  return (
    <>
      <Button
        label={`${isLowerTier(selectedTier, currentTier) ? 'Switch' : 'Upgrade'} to ${name}`}
        isDisabled={!price}
        isLoading={purchase.isPending}
        onPress={() => purchase.run(selectedTier)}
      />
      <Text variant='caption' align='center'>{price ? `Renews at ${price} a month until you cancel.` : 'Asking the store for prices…'}</Text>
    </>
  )
}
