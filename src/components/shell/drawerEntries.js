/** The drawer, from top to bottom. `routeName` is a file in app/(main)/, and `icon` has an `-outline` twin. */
export const DRAWER_ENTRIES = [
  { routeName: '(tabs)', href: '/', label: 'Home', icon: 'home' },
  { routeName: 'memories', href: '/memories', label: 'Memories', icon: 'albums' },
  { routeName: 'faces', href: '/faces', label: 'Faces', icon: 'happy' },
  { routeName: 'collections', href: '/collections', label: 'Collections', icon: 'folder-open' },
  { routeName: 'books', href: '/books', label: 'Books', icon: 'book' },
  { routeName: 'reminders', href: '/reminders', label: 'Reminders', icon: 'notifications' },
  { routeName: 'chats', href: '/chats', label: 'Chats', icon: 'chatbubble-ellipses', hasUnreadBadge: true },
  { routeName: 'game', href: '/game', label: 'Game', icon: 'extension-puzzle' },
  { routeName: 'settings', href: '/settings', label: 'Settings', icon: 'settings' }
]
