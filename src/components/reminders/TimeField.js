import { View } from 'react-native'
import { parseTypedTime } from '../../domain/dates/clockTime.js'
import { useTheme } from '../../theme/index.js'
import { Chip, TextField } from '../ui/index.js'

const SUGGESTED_TIMES = ['07:00', '08:00', '09:00', '12:00', '19:00']

export const TIME_ERROR = 'Try a time like 08:00 or 7:30 pm.'

/** A time of day, typed or chosen. `value` is the text. */
export function TimeField ({ value, onChange, error }) {
  const { spacing } = useTheme()
  const time = parseTypedTime(value)
  return (
    <View>
      <TextField label='Time' icon='time-outline' keyboardType='numbers-and-punctuation' autoCorrect={false} value={value} onChangeText={onChange} error={error} />
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginTop: spacing.xs }}>
        {SUGGESTED_TIMES.map((suggestedTime) => <Chip key={suggestedTime} label={suggestedTime} isSelected={suggestedTime === time} onPress={() => onChange(suggestedTime)} />)}
      </View>
    </View>
  )
}
