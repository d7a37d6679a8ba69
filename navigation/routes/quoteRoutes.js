import DocumentPreviewScreen from '../../screens/DocumentPreviewScreen';

export const ownerRoutes = { DocumentPreview: DocumentPreviewScreen };
