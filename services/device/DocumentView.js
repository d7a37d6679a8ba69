import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { COLORS } from '../../constants/colors';

// Inline HTML has no origin, so the library's default list would refuse it.
const ORIGIN_WHITELIST = ['*'];

/** Shows a printable HTML document, fitted to the width, with pinch to zoom. */
export default function DocumentView({ html, label }) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={ORIGIN_WHITELIST}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: COLORS.border } });
