import { useRouter } from 'expo-router'
import { useEffect } from 'react'
import { ScrollView, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { formatScore } from '../../domain/game/rules.js'
import { useLibraryQuery } from '../../hooks/index.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { Button, Card, IconDisc, ListRow, SectionHeader, Text } from '../ui/index.js'
import { RoundPicture } from './RoundPicture.js'

const BOUNCE = { duration: 600, dampingRatio: 0.45 }

/**
 * @param {object} props
 * @param {{ score: number, missedRounds?: object[] }} props.result A missed person links to their page if this library has them.
 * @param {{ label: string, onPress: () => void }} props.action The props of a Button.
 */
export function GameResults ({ mode, result: { score, missedRounds = [] }, message, action, children }) {
  const router = useRouter()
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const scale = useSharedValue(0.4)
  const trophyStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  useEffect(() => { scale.set(withSpring(1, BOUNCE)) }, [scale])

  const distinctRounds = [...new Map(missedRounds.map((round) => [round.name, round])).values()]
  const personIds = distinctRounds.flatMap((round) => round.personId ?? [])
  const knownPeople = useLibraryQuery({ key: ['missedPeople', personIds], topics: ['person'], load: ({ records }) => records.getMany('person', personIds) }).data ?? []

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <Animated.View style={trophyStyle}><IconDisc icon={score > 0 ? 'trophy' : 'hourglass'} tone='warning' size={104} /></Animated.View>
          <Text role='heading' variant='display'>{formatScore(mode, score)}</Text>
          <Text color='textSecondary' align='center'>{message}</Text>
        </View>
        {children}
        {distinctRounds.length > 0 && (
          <View>
            <SectionHeader title='Faces you missed' />
            <Card isPadded={false}>
              {distinctRounds.map((round) => {
                const isKnown = knownPeople.some(({ id }) => id === round.personId)
                const openPerson = isKnown ? () => router.push(`/person/${round.personId}`) : undefined
                return <ListRow key={round.name} leading={<RoundPicture round={round} size={48} />} title={round.name} titleVariant='name' hasChevron={isKnown} onPress={openPerson} />
              })}
            </Card>
          </View>
        )}
      </ScrollView>
      <Button {...action} style={{ marginHorizontal: spacing.gutter, marginBottom: insets.bottom + spacing.lg }} />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.gutter },
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md }
})
