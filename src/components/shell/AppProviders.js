import { Provider as AtomProvider } from 'jotai'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { AccountContext, AdaptersContext } from '../../state/contexts.js'
import { ThemeProvider } from './ThemeProvider.js'

/** What lives as long as the app does. It is outside the router, so the error boundary can use it. */
export function AppProviders ({ adapters, account, children }) {
  return (
    <AdaptersContext value={adapters}>
      <AccountContext value={account}>
        <AtomProvider>
          <ThemeProvider>
            <GestureHandlerRootView style={styles.root}>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </AtomProvider>
      </AccountContext>
    </AdaptersContext>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 }
})
