import { View } from 'react-native';

// Read the document with `screen.getByTestId('document-view').props.html`.
export default function TestDocumentView({ html, label }) {
  return <View testID="document-view" aria-label={label} html={html} />;
}
