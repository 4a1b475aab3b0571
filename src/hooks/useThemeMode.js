import { useAtom } from 'jotai'
import { themeModeAtom } from '../state/atoms.js'
import { useAction } from './useAction.js'
import { useAdapters } from './useAdapters.js'

export const THEME_MODE_STORAGE_KEY = 'themeMode'

/** Returns this device's theme mode (`light`, `dark` or `auto`) and the function that changes and stores it. */
export function useThemeMode () {
  const { keyValueStore } = useAdapters()
  const [themeMode, setThemeMode] = useAtom(themeModeAtom)
  const changeThemeMode = useAction(async (nextThemeMode) => {
    setThemeMode(nextThemeMode)
    await keyValueStore.setItem(THEME_MODE_STORAGE_KEY, nextThemeMode)
  })
  return [themeMode, changeThemeMode.run]
}
