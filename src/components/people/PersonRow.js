import { getPersonSubtitle } from '../../domain/personText.js'
import { ListRow } from '../ui/index.js'
import { PersonAvatar } from './PersonAvatar.js'

/** A person in a list. Also takes the props of ListRow. */
export function PersonRow ({ person, title = person.name, subtitle = getPersonSubtitle(person), ...props }) {
  return <ListRow leading={<PersonAvatar person={person} />} title={title} titleVariant='name' subtitle={subtitle} {...props} />
}
