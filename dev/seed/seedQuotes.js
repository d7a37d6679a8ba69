import { toItemFields } from '../../domain/priceBook';
import { getDefaultDetails } from '../../domain/quotes';
import { createSnapshot } from '../../domain/quoteSnapshot';
import { calculateQuoteTotals } from '../../domain/quoteTotals';
import { createRecordId } from '../../domain/records/changes';
import { parseDateString } from '../../utils/dates';
import { getRelativeDate } from './createFirm';

// kind, description, unit, unit price
const PRICE_BOOK = {
  fix: ['service', 'First and second fix', 'h', 45],
  certify: ['service', 'Test and certify', 'job', 380],
  callOut: ['service', 'Call-out and fault finding', 'visit', 85],
  inspection: ['service', 'Condition report', 'job', 210],
  chargerFit: ['service', 'Fit and commission charger', 'job', 340],
  alarmFit: ['service', 'Commission fire alarm', 'day', 420],
  cable: ['material', 'Twin and earth 2.5 mm²', 'm', 1.35],
  lightingCable: ['material', 'Twin and earth 1.5 mm²', 'm', 0.92],
  armouredCable: ['material', 'Armoured cable 6 mm²', 'm', 5.4],
  consumerUnit: ['material', 'Consumer unit, 10 way', 'each', 240],
  socket: ['material', 'Double socket, white', 'each', 6.8],
  downlight: ['material', 'LED downlight, fire rated', 'each', 14.5],
  track: ['material', 'Lighting track with spots', 'm', 48],
  charger: ['material', 'Car charger, 7 kW', 'each', 615],
  detector: ['material', 'Optical smoke detector', 'each', 39],
};

// project, number, status, day sent, quantities by price book key
const QUOTES = [
  ['gardenOffice', 'Q-0001', 'accepted', -78, { fix: 14, armouredCable: 32, socket: 4 }],
  ['shopLighting', 'Q-0002', 'declined', -44, { fix: 30, certify: 1, track: 28, downlight: 16 }],
  ['shopLighting', 'Q-0002-2', 'accepted', -38, { fix: 22, certify: 1, track: 18 }],
  ['carCharger', 'Q-0003', 'sent', -34, { chargerFit: 1, charger: 1, armouredCable: 12 }],
  ['kitchenRewire', 'Q-0004', 'accepted', -20, { fix: 32, certify: 1, cable: 80, socket: 8 }],
  ['surgeryAlarm', 'Q-0005', 'accepted', -15, { fix: 16, alarmFit: 1, detector: 14 }],
  ['cafeFitOut', 'Q-0006', 'accepted', -9, { fix: 48, certify: 1, downlight: 24, socket: 12 }],
  ['cafeFitOut', 'Q-0006-2', 'sent', -2, { fix: 56, certify: 1, downlight: 32, socket: 12 }],
  ['loftConversion', 'Q-0007', 'draft', 0, { fix: 24, certify: 1, cable: 50, consumerUnit: 1 }],
  ['flatInspection', 'Q-0008', 'accepted', -1, { inspection: 1 }],
];

function getItemFields(key) {
  const [kind, description, unit, unitPrice] = PRICE_BOOK[key];
  return { kind, description, unit, unitPrice };
}

/** Adds a quote with its `lines` and its claim. Unless a draft, it was sent `sentDay` days from today. */
export function addQuote(firm, project, { number, status = 'draft', sentDay = 0, lines }) {
  const ids = { projectId: project.id, quoteId: createRecordId() };
  const details = { ...getDefaultDetails(firm.company), validUntil: getRelativeDate(sentDay + 30) };
  const lineRecords = lines.map((line, index) =>
    firm.add('quoteLines', { ...line, ...ids, position: index + 1 }),
  );
  const issueDate = getRelativeDate(sentDay);
  const snapshotSources = { quote: details, lines: lineRecords, project, company: firm.company };
  firm.add('quoteNumbers', { id: number, ...ids });
  return firm.add('quotes', {
    id: ids.quoteId,
    projectId: project.id,
    number,
    status,
    ...details,
    ...calculateQuoteTotals({ ...details, lines }),
    ...(status !== 'draft' && {
      sentAt: parseDateString(issueDate).getTime(),
      sentSnapshot: createSnapshot({ ...snapshotSources, issueDate }),
    }),
  });
}

export function seedQuotes({ firm, projects }) {
  Object.keys(PRICE_BOOK).forEach((key, index) =>
    firm.add('priceBookItems', {
      ...toItemFields(getItemFields(key)),
      lastUsedAt: Date.now() - index * 86400000,
    }),
  );
  for (const [projectKey, number, status, sentDay, quantities] of QUOTES) {
    const lines = Object.entries(quantities).map(([key, qty]) => ({
      ...getItemFields(key),
      originId: `${projectKey}-${key}`,
      qty,
    }));
    addQuote(firm, projects[projectKey], { number, status, sentDay, lines });
  }
}
