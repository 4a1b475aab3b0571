import { useState } from 'react'
import { View } from 'react-native'
import { Button, TextField } from '../../../components/ui/index.js'
import { getYear } from '../../../domain/dates/calendarDate.js'
import { useToday } from '../../../hooks/index.js'
import { useStyles } from '../../../theme/index.js'
import { formatYearRange } from '../filterLabels.js'
import { ChoiceSheet } from '../../../components/ChoiceSheet.js'

const DECADE_COUNT = 10
const YEAR_ERROR = 'Use four digits, like 1988.'

const isYear = (text) => /^[1-9]\d{3}$/.test(text)

function getChoices (currentYear) {
  const decades = Array.from({ length: DECADE_COUNT }, (_, index) => currentYear - currentYear % 10 - 10 * index)
  return [
    { label: 'This year', value: { first: currentYear, last: currentYear } },
    { label: 'Last year', value: { first: currentYear - 1, last: currentYear - 1 } },
    ...decades.map((first) => ({ first, last: first + 9 })).map((value) => ({ label: formatYearRange(value), value }))
  ]
}

function YearRangeForm ({ onSelect }) {
  const styles = useStyles(createStyles)
  const [texts, setTexts] = useState({ first: '', last: '' })
  const [isSubmitted, setIsSubmitted] = useState(false)
  const isValid = { first: isYear(texts.first), last: texts.last === '' || isYear(texts.last) }

  function submitYears () {
    setIsSubmitted(true)
    if (!isValid.first || !isValid.last) return
    const years = [texts.first, texts.last || texts.first].map(Number)
    onSelect({ first: Math.min(...years), last: Math.max(...years) })
  }

  const getFieldProps = (name) => ({
    inputMode: 'numeric',
    maxLength: 4,
    value: texts[name],
    error: isSubmitted && !isValid[name] ? YEAR_ERROR : undefined,
    onChangeText: (text) => setTexts({ ...texts, [name]: text }),
    onSubmitEditing: submitYears,
    style: styles.field
  })

  return (
    <>
      <View style={styles.fields}>
        <TextField label='From year' {...getFieldProps('first')} />
        <TextField label='To year (optional)' {...getFieldProps('last')} />
      </View>
      <Button label='Show these years' onPress={submitYears} />
    </>
  )
}

export function YearsSheet (props) {
  const today = useToday()
  return (
    <ChoiceSheet title='Years' choices={getChoices(getYear(today))} {...props}>
      <YearRangeForm onSelect={props.onSelect} />
    </ChoiceSheet>
  )
}

const createStyles = ({ spacing }) => ({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 }
})
