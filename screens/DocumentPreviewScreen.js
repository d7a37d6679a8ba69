import DocumentPreview from '../features/documents/components/DocumentPreview';
import ShareDocumentButton from '../features/documents/components/ShareDocumentButton';

/** `document` is a result of `createDocument`. */
export default function DocumentPreviewScreen({ route }) {
  const { document, title = document.fileName } = route.params;
  return (
    <DocumentPreview title={title} document={document}>
      <ShareDocumentButton document={document} />
    </DocumentPreview>
  );
}
