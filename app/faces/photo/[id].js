import PhotoFaces from '../../../src/screens/PhotoFaces/index.js'

export default PhotoFaces
