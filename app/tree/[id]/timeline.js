import TreeTimeline from '../../../src/screens/TreeTimeline/index.js'

export default TreeTimeline
