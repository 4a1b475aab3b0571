import PhotoImport from '../../src/screens/PhotoImport/index.js'

export default PhotoImport
