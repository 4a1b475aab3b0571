import { Controller, useForm, useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { FormDateField, parseDateField } from '../../../components/FormDateField.js'
import { Button, getErrorMessage, SegmentedControl, Sheet, showToast, SwitchRow } from '../../../components/ui/index.js'
import { formatDate } from '../../../domain/dates/formatDate.js'
import { PARENT_TYPES } from '../../../domain/entities/relation.js'
import { getFirstName } from '../../../domain/personRules.js'
import { capitalize } from '../../../domain/personText.js'
import { hasCoupleEnded } from '../../../domain/trees/relationRules.js'
import { DISCARD_CONFIRMATION, useAction, useConfirm, useLibrary } from '../../../hooks/index.js'

const PARENT_TYPE_OPTIONS = PARENT_TYPES.map((value) => ({ value, label: capitalize(value) }))

function formatTitle ({ kind, fromPersonId, toPersonId }, peopleById) {
  const [name, otherName] = [fromPersonId, toPersonId].map((id) => getFirstName(peopleById.get(id)?.name ?? 'Someone'))
  return kind === 'parent' ? `${name} is ${otherName}’s parent` : `${name} and ${otherName}`
}

/** Edits or removes one relation. `onChanged` receives the TreeChange. Mount it with a new key for each opening. */
export function RelationSheet ({ isOpen, onClose, relation, peopleById, onChanged }) {
  const { trees } = useLibrary()
  const confirm = useConfirm()
  const { control, formState: { isDirty }, handleSubmit, setError } = useForm({
    defaultValues: { parentType: relation.parentType, startDate: formatDate(relation.startDate), endDate: formatDate(relation.endDate), hasEnded: hasCoupleEnded(relation) }
  })
  const hasEnded = useWatch({ control, name: 'hasEnded' })

  function showErrors (error) {
    if (!error.fieldErrors) showToast(getErrorMessage(error), { tone: 'error' })
    for (const [name, message] of Object.entries(error.fieldErrors ?? {})) setError(name, { message })
  }

  const { run: applyChange, isPending } = useAction(async (commitChange) => {
    onChanged(await commitChange())
    onClose()
  }, { onError: showErrors })

  const saveRelation = handleSubmit((values) => applyChange(() => trees.updateRelation(relation.treeId, relation.id, {
    ...values,
    startDate: parseDateField(values.startDate),
    endDate: values.hasEnded ? parseDateField(values.endDate) : null
  })))

  async function requestClose () {
    if (!isDirty || await confirm(DISCARD_CONFIRMATION)) onClose()
  }

  return (
    <Sheet isOpen={isOpen} onClose={requestClose} canSwipeToClose={!isDirty} title={formatTitle(relation, peopleById)}>
      {relation.kind === 'parent' && (
        <Controller
          control={control}
          name='parentType'
          render={({ field }) => <SegmentedControl label='Kind of parent' options={PARENT_TYPE_OPTIONS} value={field.value} onChange={field.onChange} />}
        />
      )}
      {relation.kind === 'spouse' && (
        <>
          <FormDateField control={control} name='startDate' label='Wedding date' />
          <Controller
            control={control}
            name='hasEnded'
            render={({ field }) => <SwitchRow label='Divorced or separated' value={field.value} onChange={field.onChange} style={styles.row} />}
          />
          {hasEnded && <FormDateField control={control} name='endDate' label='Until' />}
        </>
      )}
      {relation.kind !== 'sibling' && <Button label='Save' isLoading={isPending} onPress={saveRelation} />}
      <Button variant='destructiveText' label='Remove this link' onPress={() => applyChange(() => trees.removeRelation(relation.treeId, relation.id))} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 }
})
