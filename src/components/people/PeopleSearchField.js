import { MAX_QUERY_LENGTH } from '../../domain/limits.js'
import { useTheme } from '../../theme/index.js'
import { IconButton, TextField } from '../ui/index.js'

export function PeopleSearchField ({ value, onChange, placeholder = 'Name, nickname, tag or note' }) {
  const { spacing } = useTheme()
  return (
    <TextField
      label='Find a person'
      placeholder={placeholder}
      isLabelHidden
      variant='pill'
      icon='search'
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      returnKeyType='search'
      trailing={value !== '' && <IconButton icon='close-circle' label='Clear' variant='plain' onPress={() => onChange('')} />}
      style={{ marginHorizontal: spacing.gutter }}
    />
  )
}
