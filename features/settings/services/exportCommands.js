import { strToU8, Zip, ZipDeflate } from 'fflate';
import { chunkItems } from '../../../utils/collections';
import { CSV_PREFIX, formatCsvRows } from '../../../utils/csv';
import { getCurrentDate } from '../../../utils/dates';
import { selectExportTables } from './exportTables';

// Small enough that taps and scrolling are handled between chunks.
const ROWS_PER_CHUNK = 200;
// Compression runs on the JavaScript thread, so speed matters more than size.
const COMPRESSION = { level: 1 };

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function createArchive(tables) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { name, headers, records, toRow } of tables) {
    const file = new ZipDeflate(`${name}.csv`, COMPRESSION);
    zip.add(file);
    file.push(strToU8(CSV_PREFIX + formatCsvRows([headers])));
    for (const recordChunk of chunkItems(records, ROWS_PER_CHUNK)) {
      await yieldToEventLoop();
      file.push(strToU8(formatCsvRows(recordChunk.map(toRow))));
    }
    file.push(new Uint8Array(0), true);
  }
  zip.end();
  return concatenateBytes(chunks);
}

/** Shares a ZIP with one CSV file per record type, closed projects included. Works offline. */
export async function exportData({ services, store }) {
  const { files, sharing } = services.device;
  await store.loadAllProjects();
  const archive = await createArchive(selectExportTables(store.getState()));
  const uri = await files.writeTemporaryFile(`Setout export ${getCurrentDate()}.zip`, archive);
  await sharing.shareFile(uri, { mime: 'application/zip', title: 'Export my data' });
}
