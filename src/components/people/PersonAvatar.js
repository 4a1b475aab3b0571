import { Avatar } from '../ui/index.js'

/** @param {{ person: import('../../services/people/peopleService.js').Person, size?: number }} props */
export function PersonAvatar ({ person, size, style }) {
  return <Avatar id={person.id} name={person.name} size={size} style={style} />
}
