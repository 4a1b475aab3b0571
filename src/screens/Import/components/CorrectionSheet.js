import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'
import { FormDateField, parseDateField } from '../../../components/FormDateField.js'
import { Button, Card, FormTextField, Sheet, SwitchRow } from '../../../components/ui/index.js'
import { formatDate, formatLifeYears } from '../../../domain/dates/formatDate.js'
import { person as personEntity } from '../../../domain/entities/person.js'
import { getLifeDateErrors } from '../../../domain/personRules.js'
import { joinDetails } from '../../../domain/personText.js'
import { DISCARD_CONFIRMATION, useConfirm } from '../../../hooks/index.js'

const { name, birthDate, deathDate } = personEntity.schema.shape

const correctionSchema = z
  .object({ name, birthDate: z.preprocess(parseDateField, birthDate), deathDate: z.preprocess(parseDateField, deathDate), isMatchAccepted: z.boolean() })
  .superRefine((values, context) => {
    for (const [fieldName, message] of Object.entries(getLifeDateErrors(values))) context.addIssue({ code: 'custom', path: [fieldName], message })
  })

/** Corrects one person of a draft. Give it a new `key` each time it opens. */
export function CorrectionSheet ({ person, isOpen, onSave, onClose }) {
  const confirm = useConfirm()
  const { control, handleSubmit, formState: { isDirty } } = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: { name: person.name, birthDate: formatDate(person.birthDate), deathDate: formatDate(person.deathDate), isMatchAccepted: person.isMatchAccepted }
  })
  const { field: matchField } = useController({ control, name: 'isMatchAccepted' })

  async function closeUnlessDirty () {
    if (!isDirty || await confirm(DISCARD_CONFIRMATION)) onClose()
  }

  return (
    <Sheet isOpen={isOpen} title='Check the details' canSwipeToClose={!isDirty} onClose={closeUnlessDirty}>
      {person.match && (
        <Card tone='secondary' isPadded={false}>
          <SwitchRow label='Same person as' hint={joinDetails([person.match.name, formatLifeYears(person.match)])} value={matchField.value} onChange={matchField.onChange} />
        </Card>
      )}
      <FormTextField control={control} name='name' label='Name' autoCapitalize='words' autoCorrect={false} />
      <FormDateField control={control} name='birthDate' label='Born' />
      <FormDateField control={control} name='deathDate' label='Died' />
      <Button label='Done' onPress={handleSubmit(onSave)} />
    </Sheet>
  )
}
