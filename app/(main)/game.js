import Game from '../../src/screens/Game/index.js'

export default Game
