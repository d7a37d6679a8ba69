import { previewFiles } from './previewFiles';

// A page cannot write a PDF, so the file is the HTML, which opens the browser's Print dialog.
export const previewPrinter = {
  async printToFile({ html, fileName }) {
    const content = `${html}<script>addEventListener('load', () => print())</script>`;
    const uri = await previewFiles.writeTemporaryFile(`${fileName}.html`, content);
    return { uri, mime: 'text/html' };
  },
};
