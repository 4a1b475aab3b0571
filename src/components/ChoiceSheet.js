import { View } from 'react-native'
import { Chip, Sheet } from './ui/index.js'
import { useStyles } from '../theme/index.js'

/** @param {{ choices: { value: unknown, label: string }[], onSelect: (value: unknown) => void }} props Also takes the props of Sheet. */
export function ChoiceSheet ({ choices, onSelect, children, ...sheetProps }) {
  const styles = useStyles(createStyles)
  return (
    <Sheet {...sheetProps}>
      <View style={styles.choices}>
        {choices.map(({ value, label }) => <Chip key={label} label={label} onPress={() => onSelect(value)} />)}
      </View>
      {children}
    </Sheet>
  )
}

const createStyles = ({ spacing }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm }
})
