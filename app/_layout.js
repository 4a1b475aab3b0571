import { RootStack } from '../src/components/shell/RootStack.js'
import { SessionProviders } from '../src/components/shell/SessionProviders.js'
import { StartupGate } from '../src/components/shell/StartupGate.js'

export { default as ErrorBoundary } from '../src/screens/Crash/index.js'

export default function RootLayout () {
  return (
    <StartupGate>
      <SessionProviders>
        <RootStack />
      </SessionProviders>
    </StartupGate>
  )
}
