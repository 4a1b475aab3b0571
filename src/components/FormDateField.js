import { useWatch } from 'react-hook-form'
import { formatDate } from '../domain/dates/formatDate.js'
import { parseTypedDate } from '../domain/dates/parseTypedDate.js'
import { FormTextField } from './ui/index.js'

/** Returns the date that a field's text means, null if it is blank, or the text itself for the schema to refuse. */
export function parseDateField (text) {
  return text.trim() ? parseTypedDate(text) ?? text : null
}

/** A date typed as text, so that 1890 needs no wheel. It is echoed in words, which shows how 3/4/1950 was read. */
export function FormDateField ({ control, name, ...props }) {
  const text = useWatch({ control, name })
  const dateInWords = formatDate(parseTypedDate(text))
  const isEchoed = dateInWords !== '' && dateInWords !== text.trim()
  return (
    <FormTextField
      control={control}
      name={name}
      icon='calendar-clear-outline'
      autoCorrect={false}
      hint={isEchoed ? dateInWords : 'A full date, a year, or a guess such as “about 1890”'}
      {...props}
    />
  )
}
