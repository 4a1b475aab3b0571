import { Switch } from 'react-native'
import { useTheme } from '../../theme/index.js'
import { ListRow } from './ListRow.js'

/** @param {{ label: string, hint?: string, icon?: string, value: boolean, onChange: (value: boolean) => void, isDisabled?: boolean }} props */
export function SwitchRow ({ label, hint, icon, value, onChange, isDisabled = false, style }) {
  const { colors } = useTheme()
  return (
    <ListRow
      title={label}
      subtitle={hint}
      icon={icon}
      style={style}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.connector, true: colors.primary }}
          thumbColor={colors.onPhoto}
          ios_backgroundColor={colors.connector}
        />
      }
    />
  )
}
