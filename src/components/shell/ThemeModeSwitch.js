import { useThemeMode } from '../../hooks/index.js'
import { SegmentedControl } from '../ui/index.js'

const THEME_MODE_OPTIONS = [
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'auto', label: 'Auto', icon: 'contrast-outline' }
]

export function ThemeModeSwitch () {
  const [themeMode, changeThemeMode] = useThemeMode()
  return <SegmentedControl label='Appearance' options={THEME_MODE_OPTIONS} value={themeMode} onChange={changeThemeMode} />
}
