import { FaceCrop } from '../../../components/faces/FaceCrop.js'
import { getSuggestionQuestion } from '../../../components/faces/faceText.js'
import { Button, IconButton, ListRow } from '../../../components/ui/index.js'
import { joinDetails } from '../../../domain/personText.js'

export function FaceRow ({ face, number, onConfirm, onChoosePerson, onOpenMenu }) {
  const { status, person } = face
  const isSuggested = status === 'suggested'
  return (
    <ListRow
      leading={<FaceCrop face={face} size={56} />}
      title={isSuggested ? getSuggestionQuestion(person) : person?.name ?? 'Unnamed'}
      titleVariant={person ? 'name' : 'bodyStrong'}
      subtitle={joinDetails([`Face ${number}`, isSuggested && person.name])}
      trailing={
        <>
          {isSuggested && <Button isCompact label='Yes' aria-label={`Yes, this is ${person.name}`} onPress={onConfirm} />}
          {status === 'unnamed' && <Button isCompact variant='secondary' label='Name' aria-label={`Name face ${number}`} onPress={onChoosePerson} />}
          <IconButton variant='plain' icon='ellipsis-horizontal' label={`More for face ${number}`} onPress={onOpenMenu} />
        </>
      }
    />
  )
}
