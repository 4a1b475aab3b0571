import Search from '../src/screens/Search/index.js'

export default Search
