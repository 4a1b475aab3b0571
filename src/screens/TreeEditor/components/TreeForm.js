import { useRouter } from 'expo-router'
import { useState } from 'react'
import { Button, Card, FormScreen, FormTextField, Header, SwitchRow } from '../../../components/ui/index.js'
import { useGoBack, useLibrary } from '../../../hooks/index.js'
import { useSelfPerson } from '../../../hooks/usePeople.js'
import { useRecordForm } from '../../../hooks/useRecordForm.js'

/** Creates a tree, or renames `originalTree`. */
export function TreeForm ({ originalTree }) {
  const router = useRouter()
  const goBack = useGoBack()
  const { trees } = useLibrary()
  const { data: selfPerson } = useSelfPerson()
  const [startsWithSelf, setStartsWithSelf] = useState(true)
  const { form, submit } = useRecordForm({
    defaultValues: { name: originalTree?.name ?? '' },
    save: ({ name }) => originalTree
      ? trees.renameTree(originalTree.id, name)
      : trees.createTree({ name, rootPersonId: startsWithSelf ? selfPerson?.id : null }),
    onSaved: (treeId) => originalTree ? goBack() : router.replace(`/tree/${treeId}`)
  })
  return (
    <FormScreen
      header={<Header leading='close' title={originalTree ? 'Rename tree' : 'New tree'} />}
      footer={<Button label={originalTree ? 'Save' : 'Create tree'} isLoading={submit.isPending} onPress={submit.run} />}
    >
      <FormTextField control={form.control} name='name' label='Name of the tree' placeholder='The Andersson family' autoFocus returnKeyType='done' onSubmitEditing={() => submit.run()} />
      {!originalTree && selfPerson && (
        <Card isPadded={false}>
          <SwitchRow icon='person-outline' label='Start with me' hint={selfPerson.name} value={startsWithSelf} onChange={setStartsWithSelf} />
        </Card>
      )}
    </FormScreen>
  )
}
