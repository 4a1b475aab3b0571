/** The bottom bar, from left to right. `routeName` is a file in app/(main)/(tabs)/, and `icon` has an `-outline` twin. */
export const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'people', label: 'People', icon: 'people' },
  { routeName: 'trees', label: 'Trees', icon: 'git-network' },
  { routeName: 'shared', label: 'Shared', icon: 'chatbubbles' }
]
