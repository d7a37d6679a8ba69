const TYPES = [
  { pattern: /^pdf$/, icon: 'document-text-outline', tone: 'red' },
  { pattern: /^(jpe?g|png|gif|heic|webp)$/, icon: 'image-outline', tone: 'purple' },
  { pattern: /^(xlsx?|csv|ods|numbers)$/, icon: 'grid-outline', tone: 'green' },
  { pattern: /^(docx?|odt|rtf|txt|pages)$/, icon: 'document-text-outline', tone: 'blue' },
  { pattern: /^(dwg|dxf|ifc|skp)$/, icon: 'cube-outline', tone: 'orange' },
];
const OTHER_TYPE = { icon: 'document-outline', tone: 'grey' };
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** `extension` has no dot, and is empty when `name` has none. */
export function splitFileName(name) {
  const [, baseName = name, extension = ''] = name.match(/^(.+)\.([a-z0-9]{1,10})$/i) ?? [];
  return { baseName, extension };
}

/** `{ label, icon, tone }` for a file called `name`. */
export function getFileType(name) {
  const { extension } = splitFileName(name);
  const { icon, tone } =
    TYPES.find(({ pattern }) => pattern.test(extension.toLowerCase())) ?? OTHER_TYPE;
  return { label: extension.toUpperCase() || 'File', icon, tone };
}

export function formatFileSize(byteCount, { formatNumber }) {
  return byteCount < 1000 * KILOBYTE
    ? `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`
    : `${formatNumber(byteCount / MEGABYTE, 1)} MB`;
}
