import { DarkTheme, DefaultTheme, Redirect, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { useMemo } from 'react'
import { useAccountState } from '../../hooks/index.js'
import { useTheme } from '../../theme/index.js'

const ONBOARDING_GROUP = '(onboarding)'

/** The routes that each account status may open. The first is where that status starts. */
const ONBOARDING_ROUTES_BY_STATUS = {
  signedOut: ['welcome', 'sign-in'],
  needsName: ['your-name'],
  needsKeys: ['create-passphrase'],
  locked: ['unlock']
}

const EDITOR_ROUTE_PATTERN = /(^|\/)(new|edit)(\/|$)/

/**
 * A route with a `new` or `edit` segment is an editor, and slides up as a modal.
 * It is not a native modal, because iOS would draw that above the sheets, dialogs and toasts of the root.
 */
function getScreenOptions ({ route }) {
  if (EDITOR_ROUTE_PATTERN.test(route.name)) return { headerShown: false, animation: 'slide_from_bottom', gestureEnabled: false }
  return { headerShown: false, animation: route.name === 'search' ? 'fade' : 'default' }
}

/** Guards each route outside the onboarding group, so a new file under app/ is protected without being listed. */
function SignedInGuard ({ routeName, children }) {
  const { status } = useAccountState()
  if (status === 'ready' || routeName.startsWith(ONBOARDING_GROUP)) return children
  return <Redirect href={`/${ONBOARDING_ROUTES_BY_STATUS[status][0]}`} />
}

const renderGuardedScreen = ({ route, children }) => <SignedInGuard routeName={route.name}>{children}</SignedInGuard>

function createNavigationTheme ({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background, card: colors.surface, border: colors.border } }
}

export function RootStack () {
  const { status } = useAccountState()
  const theme = useTheme()
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
  return (
    <NavigationThemeProvider value={navigationTheme}>
      <Stack screenOptions={getScreenOptions} screenLayout={renderGuardedScreen}>
        <Stack.Protected guard={status === 'ready'}>
          <Stack.Screen name='(main)' />
        </Stack.Protected>
        {Object.entries(ONBOARDING_ROUTES_BY_STATUS).map(([routeStatus, routeNames]) => (
          <Stack.Protected key={routeStatus} guard={status === routeStatus}>
            {routeNames.map((routeName) => <Stack.Screen key={routeName} name={`${ONBOARDING_GROUP}/${routeName}`} />)}
          </Stack.Protected>
        ))}
      </Stack>
    </NavigationThemeProvider>
  )
}
