import { useReducer } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

// WebView opens a URL outside this list in the browser, so every URL is listed and then refused by isOwnPage.
const ALL_ORIGINS = ["*"];
const isOwnPage = ({ url }) => url === "about:blank";
// The rate of a native iOS scroll view. WebView defaults to 0, and Android throws on the name "normal".
const DECELERATION_RATE = 0.998;

/** Shows a document's HTML fitted to the width, with pinch to zoom and without scripts or navigation. */
export function DocumentView({ html, accessibilityLabel }) {
  // The system may kill the page's process while the user is in WhatsApp, and only a new view shows it again.
  const [viewKey, replaceView] = useReducer((key) => key + 1, 0);
  return (
    <WebView
      key={viewKey}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isOwnPage}
      onContentProcessDidTerminate={replaceView}
      onRenderProcessGone={replaceView}
      decelerationRate={DECELERATION_RATE}
      javaScriptEnabled={false}
      dataDetectorTypes={["none"]}
      allowsLinkPreview={false}
      scalesPageToFit
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({ webView: { flex: 1, backgroundColor: "transparent" } });
