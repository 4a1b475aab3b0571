import { useRouter } from 'expo-router'
import { useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { DotGrid } from '../../../components/trees/DotGrid.js'
import { useTreeActions } from '../../../components/trees/useTreeActions.js'
import { EmptyState, Header, IconButton, Screen } from '../../../components/ui/index.js'
import { layoutTree } from '../../../domain/trees/layoutTree.js'
import { useActionMenu, useGoBack } from '../../../hooks/index.js'
import { TOOLBAR_ITEMS } from '../toolbarItems.js'
import { useLinking } from '../useLinking.js'
import { useTreeChanges } from '../useTreeChanges.js'
import { Canvas } from './Canvas.js'
import { CanvasControls } from './CanvasControls.js'
import { CanvasSheets } from './CanvasSheets.js'
import { SelectionPanel } from './SelectionPanel.js'
import { Toolbar } from './Toolbar.js'

function getHint ({ people, relations }) {
  if (people.length === 0 || relations.length > 0) return null
  return people.length === 1 ? 'Tap the card to add family' : 'Drag a card onto a relative'
}

/** @param {{ graph: import('../../../services/trees/treesService.js').TreeGraph, canEdit: boolean }} props Without `canEdit`, no edit control is shown. */
export function TreeWorkspace ({ graph, canEdit }) {
  const { tree, people, nodes, relations } = graph
  const router = useRouter()
  const openActionMenu = useActionMenu()
  const listTreeActions = useTreeActions(useGoBack())
  const canvasRef = useRef(null)
  const [size, setSize] = useState(null)
  const [selectedId, setSelectedId] = useState(null)
  const [sheet, setSheet] = useState({ name: null, openCount: 0 })
  const layout = useMemo(() => layoutTree({ people, relations, nodes }), [people, relations, nodes])
  const peopleById = useMemo(() => new Map(people.map((person) => [person.id, person])), [people])
  const changes = useTreeChanges({ layout, onFocusPerson: (personId) => canvasRef.current?.showOverview([personId]) })
  const { applyChange } = changes
  const { addRelation, openRelationPicker } = useLinking({ graph, peopleById, applyChange })
  const selectedPerson = peopleById.get(selectedId)
  const hasPeople = people.length > 0

  const openSheet = (nextSheet) => setSheet(({ openCount }) => ({ ...nextSheet, openCount: openCount + 1 }))
  const closeSheet = () => setSheet((currentSheet) => ({ ...currentSheet, name: null }))
  const addPerson = () => openSheet({ name: 'add' })

  function showPerson (personId) {
    setSelectedId(personId)
    canvasRef.current.showPerson(personId)
  }

  function handleDrop ({ personId, targetId, position }) {
    if (targetId) return openRelationPicker(peopleById.get(personId), peopleById.get(targetId))
    return applyChange((trees) => trees.movePerson(tree.id, personId, { x: Math.round(position.x), y: Math.round(position.y) }))
  }

  const openPersonMenu = (person) => openActionMenu({
    title: person.name,
    actions: [
      { label: 'Edit details', icon: 'create-outline', onPress: () => router.push(`/person/${person.id}/edit`) },
      { label: 'Edit links', icon: 'link-outline', onPress: () => openSheet({ name: 'links', person }) },
      { label: 'Remove from this tree', icon: 'person-remove-outline', isDestructive: true, onPress: () => applyChange((trees) => trees.removePerson(tree.id, person.id)) }
    ]
  })

  const openTreeMenu = () => openActionMenu({
    title: tree.name,
    actions: [
      nodes.some((node) => node.position) && { label: 'Tidy up', icon: 'color-wand-outline', onPress: () => applyChange((trees) => trees.resetPositions(tree.id)) },
      hasPeople && { label: 'Choose the root person', icon: 'locate-outline', onPress: () => openSheet({ name: 'root' }) },
      ...listTreeActions(tree)
    ].filter(Boolean)
  })

  const toolbarItems = TOOLBAR_ITEMS
    .filter((item) => canEdit || !item.requiresEditing)
    .map((item) => ({ ...item, onPress: () => item.onPress({ tree, router, addPerson }) }))

  return (
    <Screen header={<Header title={tree.name} trailing={canEdit && <IconButton icon='ellipsis-horizontal' label='Tree options' onPress={openTreeMenu} />} />}>
      <View testID='canvasArea' onLayout={({ nativeEvent: { layout: { width, height } } }) => width > 0 && setSize({ width, height })} style={styles.area}>
        <DotGrid />
        {hasPeople
          ? size && (
            <Canvas
              ref={canvasRef}
              layout={layout}
              peopleById={peopleById}
              size={size}
              startPersonIds={[tree.rootPersonId, people.find((person) => person.isSelf)?.id]}
              selectedId={selectedPerson?.id}
              canEdit={canEdit}
              onSelect={setSelectedId}
              onLongPress={(personId) => openPersonMenu(peopleById.get(personId))}
              onDrop={handleDrop}
            />
          )
          : (
            <EmptyState
              icon='git-network'
              title='Every tree starts with one'
              message={canEdit ? 'Add anyone you like, then build outwards from them.' : 'Nobody has been added to this tree yet.'}
              action={canEdit ? { label: 'Add the first person', onPress: addPerson } : undefined}
              style={styles.emptyState}
            />
            )}
        <CanvasControls
          hint={canEdit && getHint(graph)}
          onUndo={changes.undoChange}
          onFind={hasPeople && (() => openSheet({ name: 'find' }))}
          onFit={hasPeople && (() => canvasRef.current?.fitTree())}
        >
          {selectedPerson
            ? (
              <SelectionPanel
                person={selectedPerson}
                canEdit={canEdit}
                onOpen={() => router.push(`/person/${selectedId}`)}
                onOpenMenu={() => openPersonMenu(selectedPerson)}
                onAddRelative={(role) => openSheet({ name: 'add', person: selectedPerson, role })}
                onClose={() => setSelectedId(null)}
              />
              )
            : <Toolbar items={toolbarItems} />}
        </CanvasControls>
      </View>
      <CanvasSheets
        sheet={sheet}
        onOpen={openSheet}
        onClose={closeSheet}
        graph={graph}
        peopleById={peopleById}
        changes={changes}
        addRelation={addRelation}
        onShowPerson={showPerson}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  emptyState: { paddingBottom: 120 }
})
