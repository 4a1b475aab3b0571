import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { AppProviders } from './components/shell/AppProviders.js'
import { createAccountService } from './services/account/accountService.js'

/** Starts the app on `adapters`: the phone's from index.js, or stand-ins from the preview. */
export function registerApp (adapters) {
  const account = createAccountService(adapters)

  function App () {
    return (
      <AppProviders adapters={adapters} account={account}>
        <ExpoRoot context={require.context('../app', true, /\.js$/)} />
      </AppProviders>
    )
  }

  preventAutoHideAsync()
  registerRootComponent(App)
}
