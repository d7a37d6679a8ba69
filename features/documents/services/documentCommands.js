import { toFileName } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';
import { getPageSize } from './pageSizes';
import { renderPage } from './renderPage';

/** iOS cannot print an image from a file URL, so images are inlined. `uri` is a PNG or JPEG file. */
async function readImageDataUrl({ services }, uri) {
  const base64 = await services.device.files.readBase64(uri);
  const isPng = base64.startsWith('iVBOR');
  return `data:image/${isPng ? 'png' : 'jpeg'};base64,${base64}`;
}

/** As `readImageDataUrl` for a media key. Null when the image cannot be fetched right now. */
export async function readMediaDataUrl(workspace, storageKey) {
  const uri = storageKey && (await workspace.media.getUri(storageKey));
  return uri ? readImageDataUrl(workspace, uri) : null;
}

/**
 * Resolves to a document: `{ fileName, html, pageSize, isLogoMissing }`.
 *
 * - `company`: the company record, or a copy of its details.
 * - `title`, `reference`, `subtitle`: the right side of the header.
 * - `details`: the columns of the grey box, each `{ label, lines }`.
 * - `body`: an `html` template. `css` adds to createPageStyles.
 * - `fileName`: any text, without an extension.
 */
export async function createDocument(workspace, content) {
  const { logoKey, country } = content.company;
  const logoUrl = await readMediaDataUrl(workspace, logoKey);
  const fileName = toFileName(content.fileName);
  const pageSize = getPageSize(country);
  return {
    fileName,
    pageSize,
    html: renderPage({ ...content, fileName, pageSize, logoUrl }),
    isLogoMissing: Boolean(logoKey) && !logoUrl,
  };
}

/** Resolves to a file for `sharePdf`. */
async function printDocument({ services }, document) {
  try {
    return { ...(await services.device.printer.printToFile(document)), title: document.fileName };
  } catch (error) {
    services.crashReporter.reportError(error);
    throw new UserError(
      'The PDF couldn’t be made. Check that this phone has free storage, then try again.',
      { cause: error },
    );
  }
}

/** Opens the share sheet. Resolves alike whether the user sent or cancelled. */
function sharePdf({ services }, { uri, mime, title }) {
  return services.device.sharing.shareFile(uri, { mime, title });
}

export async function shareDocument(workspace, document) {
  await sharePdf(workspace, await printDocument(workspace, document));
}
