import Thread from '../../src/screens/Thread/index.js'

export default Thread
