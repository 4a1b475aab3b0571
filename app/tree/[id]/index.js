import TreeCanvas from '../../../src/screens/TreeCanvas/index.js'

export default TreeCanvas
