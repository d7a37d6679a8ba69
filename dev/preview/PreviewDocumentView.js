import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

// An iframe ignores the viewport tag, so this scales it as a phone's WebView would.
export default function PreviewDocumentView({ html, label }) {
  const [layout, setLayout] = useState(null);
  const viewportWidth = Number(html.match(/content="width=(\d+)"/)[1]);
  const scale = layout?.width / viewportWidth;
  return (
    <View style={styles.view} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          style={{
            position: 'absolute',
            width: viewportWidth,
            height: layout.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, overflow: 'hidden' } });
