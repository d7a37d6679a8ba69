import { printToFileAsync } from 'expo-print';
import { files } from './files';

export const printer = {
  /** Prints `html` to `<fileName>.pdf` in the cache. `pageSize` is in points. */
  async printToFile({ html, fileName, pageSize: { width, height, margin } }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS reads this option; Android reads the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise scale the text by the phone's font setting.
      textZoom: 100,
    });
    return {
      uri: await files.copyToTemporaryFile(uri, `${fileName}.pdf`),
      mime: 'application/pdf',
    };
  },
};
