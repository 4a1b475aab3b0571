import { useRouter } from 'expo-router'
import { Controller, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { FormDateField } from '../../../components/FormDateField.js'
import { Button, Card, FormScreen, FormTextField, Header, ListRow, SectionHeader, SegmentedControl, SwitchRow, Text } from '../../../components/ui/index.js'
import { useGoBack, useLibrary } from '../../../hooks/index.js'
import { useRecordForm } from '../../../hooks/useRecordForm.js'
import { useTheme } from '../../../theme/index.js'
import { createFormValues, parseFormValues } from '../personFormValues.js'

const GENDER_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
  { value: null, label: 'Not set' }
]

export function PersonForm ({ originalPerson, initialName }) {
  const router = useRouter()
  const goBack = useGoBack()
  const { people } = useLibrary()
  const { form: { control }, submit } = useRecordForm({
    defaultValues: createFormValues(originalPerson ?? { name: initialName }),
    save: (values) => people.savePerson(parseFormValues(values), originalPerson),
    onSaved: (id) => id === originalPerson?.id ? goBack() : router.replace(`/person/${id}`)
  })

  return (
    <FormScreen
      header={<Header leading='close' title={originalPerson ? 'Edit person' : 'New person'} />}
      footer={<Button label='Save' onPress={submit.run} isLoading={submit.isPending} />}
    >
      {originalPerson?.canEdit === false
        ? <Card isPadded={false}><FormSwitchRow control={control} name='isSelf' label='This is me' hint={originalPerson.name} /></Card>
        : (
          <>
            <FormTextField control={control} name='name' label='Name' autoCapitalize='words' autoCorrect={false} autoFocus={!originalPerson} />
            <FormTextField control={control} name='nickname' label='Nickname' autoCapitalize='words' autoCorrect={false} />
            <LifeFields control={control} />
          </>
          )}
      <PrivateFields control={control} />
    </FormScreen>
  )
}

function FormSwitchRow ({ control, name, ...props }) {
  return <Controller control={control} name={name} render={({ field }) => <SwitchRow value={field.value} onChange={field.onChange} {...props} />} />
}

function LifeFields ({ control }) {
  const { spacing } = useTheme()
  const isDeceased = useWatch({ control, name: 'isDeceased' })
  return (
    <>
      <FormDateField control={control} name='birthDate' label='Date of birth' />
      <FormTextField control={control} name='birthPlace' label='Place of birth' autoCapitalize='words' />
      <FormTextField control={control} name='birthName' label='Birth name' hint='If it was different, such as a maiden name' autoCapitalize='words' autoCorrect={false} />
      <View style={{ gap: spacing.sm }}>
        <Text aria-hidden variant='labelStrong'>Gender</Text>
        <Controller control={control} name='gender' render={({ field }) => <SegmentedControl label='Gender' options={GENDER_OPTIONS} value={field.value} onChange={field.onChange} />} />
      </View>
      <Card isPadded={false}>
        <FormSwitchRow control={control} name='isSelf' label='This is me' />
        <FormSwitchRow control={control} name='isDeceased' label='Has died' />
      </Card>
      {isDeceased && <FormDateField control={control} name='deathDate' label='Date of death' />}
    </>
  )
}

function PrivateFields ({ control }) {
  return (
    <>
      <View>
        <SectionHeader title='Just for you' />
        <Card tone='secondary' isPadded={false}>
          <ListRow icon='lock-closed' tone='secondary' title='Only you can read these' titleVariant='labelStrong' subtitle='They stay private even if you share this person.' />
        </Card>
      </View>
      <FormTextField control={control} name='relationLabel' label='How you know them' placeholder='Neighbour, godmother, old friend' />
      <FormTextField control={control} name='notes' label='Notes' multiline />
      <FormTextField control={control} name='tags' label='Tags' hint='Separate them with commas' autoCapitalize='none' />
      <FormTextField control={control} name='phone' label='Phone' inputMode='tel' />
      <FormTextField control={control} name='email' label='E-mail' inputMode='email' autoCapitalize='none' autoCorrect={false} />
      <FormTextField control={control} name='address' label='Address' autoCapitalize='words' />
    </>
  )
}
