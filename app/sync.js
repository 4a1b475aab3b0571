import SyncQueue from '../src/screens/SyncQueue/index.js'

export default SyncQueue
