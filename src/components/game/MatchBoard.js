import { useEffect, useState } from 'react'
import { ScrollView, View, useWindowDimensions } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withSpring, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAdapters } from '../../hooks/index.js'
import { useStyles, useTheme } from '../../theme/index.js'
import { Button, Icon, Text, Touchable } from '../ui/index.js'
import { RoundPicture } from './RoundPicture.js'

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0]
const SHAKE_STEP_MS = 55
const ENTRY_SCALE = 0.85

/** Plays the rounds of Match, and calls `onFinish` with `{ score, missedRounds }`. */
export function MatchBoard ({ game: { rounds }, onFinish }) {
  const { colors, spacing } = useTheme()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const { haptics } = useAdapters()
  const [index, setIndex] = useState(0)
  const [answers, setAnswers] = useState([])
  const round = rounds[index]
  const answer = answers[index]
  const isLastRound = index === rounds.length - 1
  const missedRounds = rounds.slice(0, answers.length).filter(({ name }, roundIndex) => answers[roundIndex] !== name)
  const score = answers.length - missedRounds.length

  function chooseName (name) {
    if (answer !== undefined) return
    setAnswers([...answers, name])
    if (name === round.name) haptics.signalSuccess()
    else haptics.signalError()
  }

  function getStepColor ({ name }, roundIndex) {
    if (roundIndex >= answers.length) return roundIndex === index ? colors.connector : colors.border
    return answers[roundIndex] === name ? colors.secondary : colors.error
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.status}>
          <Text variant='secondary'>Face {index + 1} of {rounds.length}</Text>
          <Text variant='labelStrong' color='secondary'>{score} right</Text>
        </View>
        <View style={styles.steps}>{rounds.map((step, roundIndex) => <View key={roundIndex} style={[styles.step, { backgroundColor: getStepColor(step, roundIndex) }]} />)}</View>
        <Question key={index} round={round} answer={answer} />
        <View style={styles.choices}>
          {round.choices.map((name) => <Choice key={name} name={name} isAnswered={answer !== undefined} isCorrect={name === round.name} isChosen={name === answer} onPress={() => chooseName(name)} />)}
        </View>
      </ScrollView>
      <Button
        label={isLastRound ? 'See results' : 'Next face'}
        isDisabled={answer === undefined}
        onPress={() => isLastRound ? onFinish({ score, missedRounds }) : setIndex(index + 1)}
        style={{ marginHorizontal: spacing.gutter, marginBottom: insets.bottom + spacing.lg }}
      />
    </>
  )
}

/** The picture springs in, swells at a right answer and shakes at a wrong one. */
function Question ({ round, answer }) {
  const { motion, radii } = useTheme()
  const styles = useStyles(createStyles)
  const { width, height } = useWindowDimensions()
  const scale = useSharedValue(ENTRY_SCALE)
  const offset = useSharedValue(0)
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }, { scale: scale.get() }] }))

  useEffect(() => {
    if (answer === undefined) scale.set(withSpring(1, motion.spring))
    else if (answer === round.name) scale.set(withSequence(withTiming(1.07, { duration: 120 }), withSpring(1, motion.spring)))
    else offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }))))
  }, [answer, motion, offset, round, scale])

  const feedback = answer === round.name ? 'That’s right!' : `This is ${round.name}`
  return (
    <View style={styles.question}>
      <Animated.View accessible role='img' aria-label='The face to name' style={[styles.frame, motionStyle]}>
        <RoundPicture round={round} size={Math.min(width * 0.7, height * 0.31)} radius={radii.card} />
      </Animated.View>
      <Text aria-live='polite' variant='title' align='center'>{answer === undefined ? 'Who is this?' : feedback}</Text>
    </View>
  )
}

function Choice ({ name, isAnswered, isCorrect, isChosen, onPress }) {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const isMarked = isAnswered && (isCorrect || isChosen)
  const tone = isCorrect ? 'secondary' : 'error'
  return (
    <Touchable onPress={onPress} style={[styles.choice, isMarked && { borderColor: colors[tone], backgroundColor: colors[`${tone}Container`] }]}>
      {isMarked && <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={20} color={tone} />}
      <Text variant='bodyStrong' color={isMarked ? tone : 'textPrimary'} align='center' style={styles.choiceLabel}>{name}</Text>
    </Touchable>
  )
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  status: { flexDirection: 'row', justifyContent: 'space-between' },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.round },
  question: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  frame: { padding: spacing.sm, borderRadius: radii.sheet, backgroundColor: colors.surface, boxShadow: shadows.floating },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface
  },
  choiceLabel: { flexShrink: 1 }
})
