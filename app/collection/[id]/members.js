import Members from '../../../src/screens/Members/index.js'

export default Members
