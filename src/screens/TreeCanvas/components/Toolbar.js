import { View } from 'react-native'
import { Icon, Text, Touchable } from '../../../components/ui/index.js'
import { useStyles } from '../../../theme/index.js'

/** A row of labelled icon buttons. @param {{ items: { label: string, icon: string, onPress: () => void }[] }} props */
export function Toolbar ({ items }) {
  const styles = useStyles(createStyles)
  return (
    <View role='toolbar' style={styles.toolbar}>
      {items.map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={styles.button}>
          <Icon name={icon} size={24} color='primary' />
          <Text variant='caption' color='textPrimary' numberOfLines={1} maxFontSizeMultiplier={1.3}>{label}</Text>
        </Touchable>
      ))}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  button: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', gap: 2 }
})
