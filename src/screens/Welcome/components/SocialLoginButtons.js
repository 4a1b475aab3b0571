import { useQuery } from '@tanstack/react-query'
import { View } from 'react-native'
import { Button } from '../../../components/ui/index.js'
import { useAccount, useAction } from '../../../hooks/index.js'
import { useTheme } from '../../../theme/index.js'

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' }

function ProviderButton ({ provider }) {
  const account = useAccount()
  const signIn = useAction(() => account.signInWithProvider(provider))
  const name = PROVIDER_NAMES[provider]
  return <Button variant='neutral' icon={`logo-${provider}`} label={`Continue with ${name}`} isLoading={signIn.isPending} onPress={signIn.run} />
}

/** One button for each provider that the server has configured. */
export function SocialLoginButtons () {
  const account = useAccount()
  const { spacing } = useTheme()
  const { data } = useQuery({ queryKey: ['identityProviders'], queryFn: account.listProviders, gcTime: 0 })
  if (!data?.providers.length) return null
  return <View style={{ gap: spacing.sm, marginTop: -spacing.sm }}>{data.providers.map((provider) => <ProviderButton key={provider} provider={provider} />)}</View>
}
