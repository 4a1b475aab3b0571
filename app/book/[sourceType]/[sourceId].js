import BookPreview from '../../../src/screens/BookPreview/index.js'

export default BookPreview
