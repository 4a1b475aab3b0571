import { useRouter } from 'expo-router'
import { Card, Text } from '../../../components/ui/index.js'
import { useTheme } from '../../../theme/index.js'

export function PromptCard ({ prompt: { text, personId } }) {
  const router = useRouter()
  const { spacing } = useTheme()
  const params = personId ? { title: text, personId } : { title: text }
  return (
    <Card tone='secondary' onPress={() => router.push({ pathname: '/memory/new', params })} style={{ gap: spacing.sm }}>
      <Text variant='overline' color='secondary'>Today’s prompt</Text>
      <Text variant='name'>{text}</Text>
      <Text variant='labelStrong' color='secondary'>Write it down</Text>
    </Card>
  )
}
