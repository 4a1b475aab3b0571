import { useAtom } from 'jotai'
import { StyleSheet, View } from 'react-native'
import { actionMenuAtom } from '../../state/atoms.js'
import { ListRow } from './ListRow.js'
import { Sheet } from './Sheet.js'

/** Shows the menu of `useActionMenu`. It is mounted once, at the root. */
export function ActionMenu () {
  const [menu, setMenu] = useAtom(actionMenuAtom)
  const closeMenu = () => setMenu((currentMenu) => ({ ...currentMenu, isOpen: false }))

  function selectAction (action) {
    closeMenu()
    action.onPress()
  }

  return (
    <Sheet isOpen={menu.isOpen} onClose={closeMenu} title={menu.title}>
      <View role='menu'>
        {menu.actions.map((action) => (
          <ListRow
            key={action.label}
            role='menuitem'
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            onPress={() => selectAction(action)}
            style={styles.row}
          />
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 }
})
