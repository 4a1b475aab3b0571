import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect } from 'react'
import { EmptyState, Screen } from '../../components/ui/index.js'

/** The router's error boundary. It replaces the whole app, so it cannot navigate. */
export default function Crash ({ retry }) {
  useEffect(() => {
    hideSplashScreen()
  }, [])

  return (
    <Screen>
      <EmptyState
        icon='leaf-outline'
        tone='warning'
        title='Something went wrong'
        message='Everything you saved is safe on this phone.'
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  )
}
