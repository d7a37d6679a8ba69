import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { COLORS } from '../../constants/colors';

// The library requires this list for inline HTML.
const ORIGIN_WHITELIST = ['*'];
// A constant, because iOS warns whenever this prop's reference changes.
const DATA_DETECTOR_TYPES = ['none'];

/** Shows a printable HTML document, fitted to the width, with pinch to zoom. */
export default function DocumentView({ html, label }) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      originWhitelist={ORIGIN_WHITELIST}
      javaScriptEnabled={false}
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      textZoom={100}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: COLORS.border } });
