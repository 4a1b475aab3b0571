import People from '../../../src/screens/People/index.js'

export default People
