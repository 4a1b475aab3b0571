import CollectionDetail from '../../../src/screens/CollectionDetail/index.js'

export default CollectionDetail
