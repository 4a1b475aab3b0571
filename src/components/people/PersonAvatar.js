import { useMediaImage } from '../media/useMediaFile.js'
import { Avatar } from '../ui/index.js'

/** @param {{ person: import('../../services/people/peopleService.js').Person, size?: number }} props */
export function PersonAvatar ({ person, size, style }) {
  const { data: uri } = useMediaImage(person.portrait, 'thumbnail')
  return <Avatar id={person.id} name={person.name} uri={uri} size={size} style={style} />
}
