import { View } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { Icon, Text } from '../ui/index.js'

/** The leaf mark beside the app's name. */
export function Wordmark ({ style }) {
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.wordmark, style]}>
      <Icon name='leaf' size={26} color='primary' />
      <Text variant='title'>Kinleaf</Text>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm }
})
