import FaceLibrary from '../../src/screens/FaceLibrary/index.js'

export default FaceLibrary
