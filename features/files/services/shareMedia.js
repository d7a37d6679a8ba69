import { toFileName } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';

/** Opens the share sheet for a stored file, which the recipient sees as `baseName.extension`. */
export async function shareMedia({ media, services }, { storageKey, mime, baseName, extension }) {
  const { files, sharing } = services.device;
  const uri = await media.getUri(storageKey);
  if (!uri) {
    throw new UserError(
      'This isn’t on your phone yet. It downloads once it has been uploaded and you have signal.',
    );
  }
  const fileName = [toFileName(baseName) || 'File', extension].filter(Boolean).join('.');
  await sharing.shareFile(await files.copyToTemporaryFile(uri, fileName), {
    mime,
    title: fileName,
  });
}
