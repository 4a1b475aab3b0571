import { useRouter } from 'expo-router'
import { Controller, useWatch } from 'react-hook-form'
import { FormDateField, parseDateField } from '../../../components/FormDateField.js'
import { useMediaCapture } from '../../../components/media/useMediaCapture.js'
import { Button, FormScreen, FormTextField, Header, showToast } from '../../../components/ui/index.js'
import { formatDate } from '../../../domain/dates/formatDate.js'
import { useGoBack, useLibrary } from '../../../hooks/index.js'
import { useRecordForm } from '../../../hooks/useRecordForm.js'
import { MediaField } from './MediaField.js'
import { PeopleField } from './PeopleField.js'
import { ReminderField } from './ReminderField.js'
import { TypeField } from './TypeField.js'

export function MemoryForm ({ initialValues: { type, title, body, date, personIds, media }, originalMemory }) {
  const router = useRouter()
  const goBack = useGoBack()
  const { memories } = useLibrary()
  const { form: { control, getFieldState, getValues, setValue }, submit } = useRecordForm({
    defaultValues: { type, title, body, date: formatDate(date), personIds, media, reminder: undefined },
    save: (values) => memories.saveMemory({ ...values, date: parseDateField(values.date) }, originalMemory),
    onSaved (id) {
      showToast('Memory saved')
      // A memory that was deleted meanwhile comes back under a new id.
      if (originalMemory && id !== originalMemory.id) router.replace(`/memory/${id}`)
      else goBack()
    }
  })

  const capture = useMediaCapture({
    mediaCount: useWatch({ control, name: 'media' }).length,
    onAdd (draft) {
      setValue('media', [...getValues('media'), draft], { shouldDirty: true })
      const isDateUnchosen = originalMemory ? getValues('date') === '' : !getFieldState('date').isDirty
      if (draft.date && isDateUnchosen) setValue('date', formatDate(draft.date), { shouldDirty: true })
    }
  })

  return (
    <FormScreen
      header={<Header leading='close' title={originalMemory ? 'Edit memory' : 'New memory'} />}
      footer={<Button label='Save' onPress={submit.run} isLoading={submit.isPending || capture.preparingCount > 0} />}
    >
      <Controller control={control} name='type' render={({ field }) => <TypeField value={field.value} onChange={field.onChange} />} />
      <FormTextField control={control} name='title' label='Title' placeholder='What would you call it?' />
      <FormDateField control={control} name='date' label='Date' placeholder='Undated' />
      <Controller control={control} name='personIds' render={({ field }) => <PeopleField value={field.value} onChange={field.onChange} />} />
      <FormTextField control={control} name='body' label='Story' placeholder='What happened? What did it smell like?' hint='Use **bold**, *italics* and - lists if you like' multiline />
      <MediaField control={control} capture={capture} />
      <ReminderField control={control} memoryId={originalMemory?.id} />
    </FormScreen>
  )
}
