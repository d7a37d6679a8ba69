import { strToU8, Zip, ZipDeflate } from 'fflate';
import { selectLoadedTables, selectRecords } from '../../../domain/records/selectors';
import { chunkItems } from '../../../utils/collections';
import { CSV_PREFIX, formatCsvRows } from '../../../utils/csv';
import { getCurrentDate } from '../../../utils/dates';
import { createRowFormat, EXPORTED_COLLECTIONS, listExportedRecords } from './exportTables';

const ROWS_PER_CHUNK = 10;
const PROJECTS_PER_LOAD = 10;
const TIME_SLICE_MS = 5;
// Compression runs on the JavaScript thread, so speed matters more than size. With a dictionary,
// even an empty one, fflate compresses every 8 KB. Without, it takes a file's first 96 KB at once.
const COMPRESSION = { level: 1, dictionary: new Uint8Array(0) };

/** Returns `yieldIfDue()`, which lets taps and scrolling run once a time slice is used up. */
function createYielder() {
  let sliceStart = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStart < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = Date.now();
  };
}

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Adds one collection's CSV file to `zip`, unless it has no records. */
async function addCollection(zip, { state, collection, yieldIfDue }) {
  const records = [];
  for (const table of selectLoadedTables(state, collection)) {
    listExportedRecords(state, collection, table).forEach((record) => records.push(record));
    await yieldIfDue();
  }
  if (records.length === 0) return;

  const { headers, toRow } = createRowFormat(state, collection);
  const file = new ZipDeflate(`${collection}.csv`, COMPRESSION);
  zip.add(file);
  file.push(strToU8(CSV_PREFIX + formatCsvRows([headers])));
  for (const recordChunk of chunkItems(records, ROWS_PER_CHUNK)) {
    file.push(strToU8(formatCsvRows(recordChunk.map(toRow))));
    await yieldIfDue();
  }
  file.push(new Uint8Array(0), true);
}

async function createArchive(state, yieldIfDue) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const collection of EXPORTED_COLLECTIONS)
    await addCollection(zip, { state, collection, yieldIfDue });
  zip.end();
  return concatenateBytes(chunks);
}

/** Shares a ZIP with one CSV file per record type, closed projects included. Works offline. */
export async function exportData({ services, store }) {
  const { files, sharing } = services.device;
  const yieldIfDue = createYielder();
  const projectIds = selectRecords(store.getState(), 'projects').map((project) => project.id);
  for (const ids of chunkItems(projectIds, PROJECTS_PER_LOAD)) {
    await store.loadProjects(ids);
    await yieldIfDue();
  }
  const archive = await createArchive(store.getState(), yieldIfDue);
  const uri = await files.writeTemporaryFile(`Setout export ${getCurrentDate()}.zip`, archive);
  await sharing.shareFile(uri, { mime: 'application/zip', title: 'Export my data' });
}
