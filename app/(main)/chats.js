import Chats from '../../src/screens/Chats/index.js'

export default Chats
