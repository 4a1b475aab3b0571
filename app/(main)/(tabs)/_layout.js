import { Tabs } from 'expo-router/js-tabs'
import { BottomBar } from '../../../src/components/shell/BottomBar.js'
import { TABS } from '../../../src/components/shell/tabs.js'
import QuickCapture from '../../../src/screens/QuickCapture/index.js'

export default function TabsLayout () {
  return (
    <>
      <Tabs tabBar={(props) => <BottomBar {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ routeName }) => <Tabs.Screen key={routeName} name={routeName} />)}
      </Tabs>
      <QuickCapture />
    </>
  )
}
