import { WebView } from 'react-native-webview'

// The library opens a URL outside `originWhitelist` in the browser, so every URL is listed and then refused.
const ALL_ORIGINS = ['*']
const isInitialDocument = ({ url }) => url === 'about:blank'

/** Shows a self-contained HTML document, without scripts, navigation or a cache. */
export function HtmlView ({ html, label }) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInitialDocument}
      javaScriptEnabled={false}
      cacheEnabled={false}
      scrollEnabled={false}
      textZoom={100}
      incognito
    />
  )
}
