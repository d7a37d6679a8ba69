import {
  createClaimChange,
  createDeviceCode,
  selectIssuedNumber,
} from '../../../domain/quoteNumbers';
import { TOTAL_FIELD_NAMES } from '../../../domain/quotes';
import { selectSnapshot } from '../../../domain/quoteSnapshot';
import { updateRecord } from '../../../domain/records/changes';
import { pickFields } from '../../../utils/collections';
import { getCurrentDate } from '../../../utils/dates';
import { UserError } from '../../../utils/UserError';
import { shareDocument } from '../../documents/services/documentCommands';
import { requireOpenProject } from '../../projects/services/requireOpenProject';
import { createQuoteDocument } from './createQuoteDocument';
import { requireQuote } from './requireQuote';
import { returnQuoteToDraft } from './statusCommands';

const DEVICE_CODE_KEY = 'quoteDeviceCode';

async function loadDeviceCode({ storage, store }) {
  const storedCode = await storage.readValue(DEVICE_CODE_KEY);
  if (typeof storedCode === 'string') return storedCode;
  const code = createDeviceCode(store.getState());
  await storage.writeValue(DEVICE_CODE_KEY, code);
  return code;
}

function assertSendable({ lines, validUntil, issueDate }) {
  if (lines.length === 0) throw new UserError('Add at least one line before sending.');
  if (validUntil < issueDate) {
    throw new UserError('The valid-until date has passed. Choose a new one before sending.');
  }
}

/** Fixes the number and the content of a draft. Resolves to the sent quote. */
async function issueQuote(workspace, reference) {
  const deviceCode = await loadDeviceCode(workspace);
  const { sentQuote } = await workspace.store.commit((state) => {
    requireOpenProject(state, reference.projectId);
    const quote = requireQuote(state, reference, ['draft']);
    const sentSnapshot = selectSnapshot(state, quote, getCurrentDate());
    assertSendable(sentSnapshot);
    const fields = {
      number: selectIssuedNumber(state, quote, deviceCode),
      status: 'sent',
      sentAt: Date.now(),
      sentSnapshot,
      ...pickFields(sentSnapshot, TOTAL_FIELD_NAMES),
    };
    const nextQuote = { ...quote, ...fields };
    return {
      sentQuote: nextQuote,
      label: `Send ${fields.number}`,
      changes: [updateRecord('quotes', quote, fields), createClaimChange(nextQuote)],
    };
  });
  return sentQuote;
}

/**
 * Marks a draft Sent, shares its PDF and resolves to the document. If the share sheet cannot open,
 * the quote stays a draft.
 */
export async function sendQuote(workspace, reference) {
  const quote = await issueQuote(workspace, reference);
  try {
    const document = await createQuoteDocument(workspace, quote);
    await shareDocument(workspace, document);
    return document;
  } catch (error) {
    await returnQuoteToDraft(workspace, quote);
    throw error;
  }
}
