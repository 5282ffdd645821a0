import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

// WebView opens a URL outside this list in the browser, so every URL is listed and then refused by isOwnPage.
const ALL_ORIGINS = ["*"];
const isOwnPage = ({ url }) => url === "about:blank";

/** Shows a document's HTML fitted to the width, with pinch to zoom and without scripts or navigation. */
export function DocumentView({ html, accessibilityLabel }) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isOwnPage}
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
