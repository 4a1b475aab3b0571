import { useRouter } from 'expo-router'
import { Controller } from 'react-hook-form'
import { FormDateField, parseDateField } from '../../../components/FormDateField.js'
import { Button, FormScreen, FormTextField, Header, showToast } from '../../../components/ui/index.js'
import { formatDate } from '../../../domain/dates/formatDate.js'
import { useGoBack, useLibrary } from '../../../hooks/index.js'
import { useRecordForm } from '../../../hooks/useRecordForm.js'
import { PeopleField } from './PeopleField.js'
import { TypeField } from './TypeField.js'

export function MemoryForm ({ initialValues: { type, title, body, date, personIds }, originalMemory }) {
  const router = useRouter()
  const goBack = useGoBack()
  const { memories } = useLibrary()
  const { form: { control }, submit } = useRecordForm({
    defaultValues: { type, title, body, date: formatDate(date), personIds },
    save: (values) => memories.saveMemory({ ...values, date: parseDateField(values.date) }, originalMemory),
    onSaved (id) {
      showToast('Memory saved')
      // A memory that was deleted meanwhile comes back under a new id.
      if (originalMemory && id !== originalMemory.id) router.replace(`/memory/${id}`)
      else goBack()
    }
  })

  return (
    <FormScreen
      header={<Header leading='close' title={originalMemory ? 'Edit memory' : 'New memory'} />}
      footer={<Button label='Save' onPress={submit.run} isLoading={submit.isPending} />}
    >
      <Controller control={control} name='type' render={({ field }) => <TypeField value={field.value} onChange={field.onChange} />} />
      <FormTextField control={control} name='title' label='Title' placeholder='What would you call it?' />
      <FormDateField control={control} name='date' label='Date' placeholder='Undated' />
      <Controller control={control} name='personIds' render={({ field }) => <PeopleField value={field.value} onChange={field.onChange} />} />
      <FormTextField control={control} name='body' label='Story' placeholder='What happened? What did it smell like?' hint='Use **bold**, *italics* and - lists if you like' multiline />
    </FormScreen>
  )
}
