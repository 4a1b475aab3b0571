import { useState } from 'react'
import { useAction, useLibrary } from '../../hooks/index.js'
import { PersonPickerSheet } from '../people/PersonPickerSheet.js'
import { formatCount, showToast } from '../ui/index.js'

const getIds = (faces) => faces.map((face) => face.id)

/**
 * What the user can do to faces. Render `personPicker` once.
 * @param {{ onConfirmed?: (faces: object[]) => void }} [options]
 */
export function useFaceActions ({ onConfirmed } = {}) {
  const library = useLibrary()
  const [facesToName, setFacesToName] = useState(null)
  const { run } = useAction((action) => action())

  const confirmFaces = (faces, person) => run(async () => {
    await library.faces.confirmFaces(getIds(faces), person.id)
    if (faces.length > 1) showToast(`${formatCount(faces.length, 'face')} tagged as ${person.name}`)
    onConfirmed?.(faces)
  })

  /** Resolves to whether it succeeded, as the other actions do. */
  const separateFaces = (faces) => run(() => library.faces.separateFaces(getIds(faces), faces[0].personId))
  const rejectFaces = (faces) => run(() => library.faces.rejectFaces(getIds(faces)))

  const setAsPortrait = (face) => run(async () => {
    await library.faces.setFaceAsPortrait(face)
    showToast('Portrait changed')
  })

  /** Returns the entries of one face's action menu. */
  function getMenuActions (face) {
    const isConfirmed = face.status === 'confirmed'
    return [
      isConfirmed && { label: 'Use as portrait', icon: 'person-circle-outline', onPress: () => setAsPortrait(face) },
      { label: face.personId ? 'Someone else' : 'Add a name', icon: 'people-outline', onPress: () => setFacesToName([face]) },
      face.personId && { label: isConfirmed ? 'Untag' : 'It’s not them', icon: 'person-remove-outline', onPress: () => separateFaces([face]) },
      { label: 'Not a face', icon: 'close-circle-outline', isDestructive: true, onPress: () => rejectFaces([face]) }
    ].filter(Boolean)
  }

  function selectPerson (person) {
    setFacesToName(null)
    if (facesToName) confirmFaces(facesToName, person)
  }

  const personPicker = <PersonPickerSheet isOpen={facesToName !== null} title='Who is this?' onClose={() => setFacesToName(null)} onSelect={selectPerson} />

  return { confirmFaces, separateFaces, rejectFaces, choosePerson: setFacesToName, getMenuActions, personPicker }
}
