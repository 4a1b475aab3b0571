import { Chip } from '../ui/index.js'
import { PersonAvatar } from './PersonAvatar.js'

/** Also takes the props of Chip. */
export function PersonChip ({ person, label = person.name, ...props }) {
  return <Chip label={label} leading={<PersonAvatar person={person} size={24} />} {...props} />
}
