import MemoryEditor from '../../../src/screens/MemoryEditor/index.js'

export default MemoryEditor
