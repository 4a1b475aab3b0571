import { View } from 'react-native'
import { ThemeModeSwitch } from '../../../components/shell/ThemeModeSwitch.js'
import { useStyles } from '../../../theme/index.js'
import { SettingsSection } from '../components/SettingsSection.js'

export function AppearanceSection () {
  const styles = useStyles(createStyles)
  return (
    <SettingsSection title='Appearance'>
      <View style={styles.row}><ThemeModeSwitch /></View>
    </SettingsSection>
  )
}

const createStyles = ({ spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm }
})
