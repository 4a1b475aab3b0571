import MemoryDetail from '../../../src/screens/MemoryDetail/index.js'

export default MemoryDetail
