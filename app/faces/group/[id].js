import FaceGroup from '../../../src/screens/FaceGroup/index.js'

export default FaceGroup
