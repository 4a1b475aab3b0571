import Memories from '../../src/screens/Memories/index.js'

export default Memories
