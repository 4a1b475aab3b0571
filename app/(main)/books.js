import Books from '../../src/screens/Books/index.js'

export default Books
