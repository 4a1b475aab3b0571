import Chat from '../../src/screens/Chat/index.js'

export default Chat
