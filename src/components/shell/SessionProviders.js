import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { QueryClientProvider } from '@tanstack/react-query'
import { RESET } from 'jotai/utils'
import { useSetAtom } from 'jotai'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useAccountState } from '../../hooks/index.js'
import { actionMenuAtom } from '../../state/atoms.js'
import { LibraryContext } from '../../state/contexts.js'
import { createLibraryQueryClient, subscribeToInvalidation } from '../../state/libraryQueryClient.js'
import { ImageConsentSheet } from '../imageConsent/ImageConsentSheet.js'
import { ActionMenu } from '../ui/ActionMenu.js'

/** What lives as long as a session does. Sign-out unmounts it, which drops every decrypted query result. */
export function SessionProviders ({ children }) {
  const { library } = useAccountState()
  const [queryClient] = useState(createLibraryQueryClient)
  const setActionMenu = useSetAtom(actionMenuAtom)

  useEffect(() => {
    if (!library) return
    const unsubscribe = subscribeToInvalidation(queryClient, library.records)
    return () => {
      unsubscribe()
      queryClient.clear()
      setActionMenu(RESET)
    }
  }, [library, queryClient, setActionMenu])

  // A suspended app misses socket events and its retry timers.
  useEffect(() => {
    if (!library) return
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') library.sync.retrySync()
    })
    return () => subscription.remove()
  }, [library])

  return (
    <LibraryContext value={library}>
      <QueryClientProvider client={queryClient}>
        <BottomSheetModalProvider>
          {children}
          <ActionMenu />
          <ImageConsentSheet />
        </BottomSheetModalProvider>
      </QueryClientProvider>
    </LibraryContext>
  )
}
