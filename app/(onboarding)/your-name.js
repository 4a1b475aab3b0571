import YourName from '../../src/screens/YourName/index.js'

export default YourName
