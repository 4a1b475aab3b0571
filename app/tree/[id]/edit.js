import TreeEditor from '../../../src/screens/TreeEditor/index.js'

export default TreeEditor
