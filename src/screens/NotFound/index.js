import { useRouter } from 'expo-router'
import { EmptyState, Header, Screen } from '../../components/ui/index.js'

export default function NotFound () {
  const router = useRouter()
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon='compass-outline'
        title='There’s nothing here'
        message='This link doesn’t lead to anything in your album.'
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  )
}
