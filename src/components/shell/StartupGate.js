import { loadAsync as loadFonts } from 'expo-font'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useSetAtom } from 'jotai'
import { useEffect, useState } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useAccount, useAccountState, useAction, useAdapters, useConfirm } from '../../hooks/index.js'
import { THEME_MODE_STORAGE_KEY } from '../../hooks/useThemeMode.js'
import { themeModeAtom } from '../../state/atoms.js'
import { FONT_ASSETS } from '../../theme/fontAssets.js'
import { useTheme } from '../../theme/index.js'
import { ConfirmDialog } from '../ui/ConfirmDialog.js'
import { EmptyState, Screen } from '../ui/index.js'
import { ToastHost } from '../ui/Toast.js'

const RESET_CONFIRMATION = {
  title: 'Start afresh on this phone?',
  message: 'Changes that never synced will be lost. Everything else comes back when you sign in and enter your passphrase.',
  confirmLabel: 'Sign out and start afresh',
  isDestructive: true
}

/** Keeps the splash screen until the fonts, the theme mode and the stored session are loaded, and offers a retry if that fails. */
export function StartupGate ({ children }) {
  const { colors } = useTheme()
  const { keyValueStore } = useAdapters()
  const account = useAccount()
  const { status } = useAccountState()
  const setThemeMode = useSetAtom(themeModeAtom)
  const [phase, setPhase] = useState('starting')

  useEffect(() => {
    if (phase !== 'starting') {
      hideSplashScreen()
      return
    }

    async function startApp () {
      const [themeMode] = await Promise.all([keyValueStore.getItem(THEME_MODE_STORAGE_KEY), loadFonts(FONT_ASSETS)])
      setThemeMode(themeMode ?? 'auto')
      if (account.getState().status === 'loading') await account.restoreSession()
    }

    startApp().then(() => setPhase('started'), (error) => {
      console.error('Start-up failed:', error)
      setPhase('failed')
    })
  }, [phase, account, keyValueStore, setThemeMode])

  function renderContent () {
    if (phase === 'failed') return <StartupFailure onRetry={() => setPhase('starting')} />
    if (phase === 'started' && status !== 'loading') return children
    return <Screen contentStyle={styles.loading}><ActivityIndicator aria-label='Opening Kinleaf' color={colors.primary} /></Screen>
  }

  return (
    <>
      {renderContent()}
      <ConfirmDialog />
      <ToastHost />
    </>
  )
}

function StartupFailure ({ onRetry }) {
  const account = useAccount()
  const confirm = useConfirm()
  const resetDevice = useAction(async () => {
    if (!await confirm(RESET_CONFIRMATION)) return
    await account.signOut()
    onRetry()
  })
  return (
    <Screen>
      <EmptyState
        icon='leaf-outline'
        tone='warning'
        title='Kinleaf couldn’t open'
        message='Nothing has been deleted. Check that your phone has some free space, then try again.'
        action={{ label: 'Try again', onPress: onRetry }}
        secondaryAction={{ label: 'Start afresh', onPress: resetDevice.run, isLoading: resetDevice.isPending }}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  loading: { justifyContent: 'center' }
})
