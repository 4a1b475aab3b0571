import SharedBook from '../../src/screens/SharedBook/index.js'

export default SharedBook
