import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documents = {
  /** Resolves to `[{ uri, name, mime, size }]`, empty when cancelled. */
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      name,
      mime: mimeType ?? 'application/octet-stream',
      // Some Android document providers report no size.
      size: size ?? new File(uri).size,
    }));
  },
};
