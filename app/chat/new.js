import NewChat from '../../src/screens/NewChat/index.js'

export default NewChat
