import CollectionEditor from '../../../src/screens/CollectionEditor/index.js'

export default CollectionEditor
