import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useAtomValue } from 'jotai'
import { useEffect } from 'react'
import { useColorScheme } from 'react-native'
import { themeModeAtom } from '../../state/atoms.js'
import { ThemeContext } from '../../theme/index.js'
import { DARK_THEME, LIGHT_THEME } from '../../theme/themes.js'

/** Resolves the theme mode against the system's setting, and matches the status bar and the window to it. */
export function ThemeProvider ({ children }) {
  const themeMode = useAtomValue(themeModeAtom)
  const systemScheme = useColorScheme()
  const theme = (themeMode === 'auto' ? systemScheme : themeMode) === 'dark' ? DARK_THEME : LIGHT_THEME

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background)
  }, [theme])

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  )
}
