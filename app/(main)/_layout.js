import { Drawer } from 'expo-router/drawer'
import { DrawerContent } from '../../src/components/shell/DrawerContent.js'
import { useNotificationEvents } from '../../src/hooks/useNotificationEvents.js'
import { useStyles, useTheme } from '../../src/theme/index.js'

export default function MainLayout () {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  useNotificationEvents()
  return (
    <Drawer
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{ headerShown: false, drawerType: 'front', drawerStyle: styles.drawer, overlayColor: colors.backdrop }}
    >
      <Drawer.Screen name='(tabs)' />
    </Drawer>
  )
}

const createStyles = ({ colors, radii }) => ({
  drawer: { width: 304, borderTopRightRadius: radii.sheet, borderBottomRightRadius: radii.sheet, backgroundColor: colors.background }
})
