import { View } from 'react-native'
import { useStyles } from '../theme/index.js'
import { Card, IconDisc, Text } from './ui/index.js'

/** A card of short explanations. @param {{ facts: { icon: string, tone?: string, title: string, text: string }[] }} props */
export function FactList ({ facts }) {
  const styles = useStyles(createStyles)
  return (
    <Card style={styles.card}>
      {facts.map(({ icon, tone, title, text }) => (
        <View key={title} style={styles.fact}>
          <IconDisc icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text role='heading' variant='bodyStrong'>{title}</Text>
            <Text variant='secondary'>{text}</Text>
          </View>
        </View>
      ))}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.lg },
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2 }
})
