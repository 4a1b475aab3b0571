import ShareTree from '../../../src/screens/ShareTree/index.js'

export default ShareTree
