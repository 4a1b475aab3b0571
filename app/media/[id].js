import MediaViewer from '../../src/screens/MediaViewer/index.js'

export default MediaViewer
