import { useState } from "react";
import { StyleSheet, View } from "react-native";

// A4 at 96 pixels per inch, the width of the documents' viewport.
const PAGE_WIDTH = 794;

export function BrowserDocumentView({ html, accessibilityLabel }) {
  const [size, setSize] = useState(null);
  const scale = size && size.width / PAGE_WIDTH;
  return (
    <View style={styles.container} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          style={{
            position: "absolute",
            border: 0,
            width: PAGE_WIDTH,
            height: size.height / scale,
            transform: `scale(${scale})`,
            transformOrigin: "0 0",
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: "hidden" } });
