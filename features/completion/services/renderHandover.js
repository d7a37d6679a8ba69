import { COLORS } from '../../../constants/colors';
import { SIGN_OFF_STATEMENT } from '../../../domain/handover';
import { chunkItems } from '../../../utils/collections';
import { html } from '../../documents/services/html';
import { PERMIT_STATUSES } from '../../permits/services/describePermits';

const PHOTOS_PER_ROW = 3;

export const HANDOVER_CSS = `
  table { table-layout: fixed; }
  .narrow { width: 21%; }
  .tick { display: inline-block; width: 14pt; font-weight: 700; color: ${COLORS.success}; }
  .outstanding { color: ${COLORS.danger}; }
  .photo-row { display: flex; margin: 0 -4pt 10pt; }
  figure { width: 33.33%; margin: 0; padding: 0 4pt; }
  figure img {
    display: block;
    width: 100%;
    height: 122pt;
    border-radius: 4pt;
    background: ${COLORS.pressed};
    object-fit: contain;
  }
  figcaption { margin-top: 3pt; font-size: 8.5pt; }
  .signature-space { height: 90pt; margin-top: 6pt; }
  .signature-space img { height: 100%; }
  .signature-line { width: 240pt; padding-top: 4pt; border-top: 0.75pt solid ${COLORS.title}; }
`;

function renderTable(title, [firstHeading, ...otherHeadings], rows) {
  if (rows.length === 0) return null;
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          <th>${firstHeading}</th>
          ${otherHeadings.map((heading) => html`<th class="narrow">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>`;
}

function listCompletionCells(text, completion, formatDate) {
  return completion
    ? [html`<span class="tick">✓</span>${text}`, completion.name, formatDate(completion.date)]
    : [
        html`<span class="tick"></span>${text}`,
        html`<span class="outstanding">Outstanding</span>`,
        '',
      ];
}

function renderPhotos(photos) {
  const renderPhoto = ({ url, caption }) =>
    html`<figure>
      <img src="${url}" alt="${caption || 'Site photo'}" />
      <figcaption class="muted">${caption}</figcaption>
    </figure>`;
  // Each row is a block of its own, because print engines split a wrapping flex container.
  return chunkItems(photos, PHOTOS_PER_ROW).map(
    (row, index) =>
      html`<div class="unbroken">
        ${index === 0 && html`<h2>Photos</h2>`}
        <div class="photo-row">${row.map(renderPhoto)}</div>
      </div>`,
  );
}

/** Without `signOff` it leaves a line to sign on paper. */
function renderSignOff(signOff, formatDate) {
  const signer = signOff
    ? html`<strong>${signOff.signerName}</strong>
        <p class="muted">${formatDate(signOff.signedDate)}</p>`
    : html`<p class="muted">Client’s signature, name and date</p>`;
  return html`<div class="unbroken">
    <h2>Client sign-off</h2>
    <p>${SIGN_OFF_STATEMENT}</p>
    <div class="signature-space">
      ${signOff?.url && html`<img src="${signOff.url}" alt="Client’s signature" />`}
    </div>
    <div class="signature-line">${signer}</div>
  </div>`;
}

/** The body of the handover document. Empty sections are left out. */
export function renderHandover({ doneTasks, items, permits, photos, signOff }, formatDate) {
  const taskRows = doneTasks.map((task) =>
    listCompletionCells(task.title, task.completion, formatDate),
  );
  const itemRows = items.map((item) => listCompletionCells(item.text, item.completion, formatDate));
  const permitRows = permits.map(({ type, reference, status, expiry }) => [
    type,
    reference,
    PERMIT_STATUSES[status].label,
    expiry && formatDate(expiry),
  ]);
  return html`${[
    renderTable('Work done', ['Task', 'Done by', 'Date'], taskRows),
    renderTable('Handover checklist', ['Item', 'Checked by', 'Date'], itemRows),
    renderTable('Permits', ['Permit', 'Reference', 'Status', 'Expiry'], permitRows),
    renderPhotos(photos),
    renderSignOff(signOff, formatDate),
  ]}`;
}
