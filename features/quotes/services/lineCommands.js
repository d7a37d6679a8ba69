import { createRememberChange } from '../../../domain/priceBook';
import { LINE_FIELD_NAMES } from '../../../domain/quotes';
import { updateRecord } from '../../../domain/records/changes';
import { pickFields } from '../../../utils/collections';
import { formatCount } from '../../../utils/text';
import { UserError } from '../../../utils/UserError';
import { appendLines, commitDraftEdit } from './commitDraftEdit';

// `target` is as in commitDraftEdit. A stored line names its own quote, so it is its own target.

function requireLine(lines, { id }) {
  const line = lines.find((other) => other.id === id);
  if (!line) throw new UserError('This line has been deleted.');
  return line;
}

export function addLine(workspace, target, fields, { updatesPriceBook = true } = {}) {
  return commitDraftEdit(workspace, target, ({ state, lines }) => ({
    label: `Add “${fields.description}”`,
    lines: appendLines(lines, [fields]),
    changes: updatesPriceBook ? [createRememberChange(state, fields)] : [],
  }));
}

/** `selections` are `{ item, qty }`. Each line is a copy, so the book can change without it. */
export function addPriceBookItems(workspace, target, selections) {
  const additions = selections.map(({ item, qty }) => ({
    ...pickFields(item, LINE_FIELD_NAMES),
    qty,
  }));
  return commitDraftEdit(workspace, target, ({ lines }) => ({
    label: `Add ${formatCount(selections.length, 'line')}`,
    lines: appendLines(lines, additions),
    changes: selections.map(({ item }) =>
      updateRecord('priceBookItems', item, { lastUsedAt: Date.now() }),
    ),
  }));
}

export function updateLine(workspace, line, changedFields, { updatesPriceBook = true } = {}) {
  // A change of quantity alone must not put this line's old price back in the book.
  const changesItem = Object.keys(changedFields).some((name) => name !== 'qty');
  return commitDraftEdit(workspace, line, ({ state, lines }) => {
    const nextLine = { ...requireLine(lines, line), ...changedFields };
    return {
      label: `Edit “${nextLine.description}”`,
      lines: lines.map((other) => (other.id === line.id ? nextLine : other)),
      changes: updatesPriceBook && changesItem ? [createRememberChange(state, nextLine)] : [],
    };
  });
}

export function deleteLine(workspace, line) {
  return commitDraftEdit(workspace, line, ({ lines }) => ({
    label: `Delete “${line.description}”`,
    lines: lines.filter((other) => other.id !== line.id),
  }));
}

export function restoreLine(workspace, line) {
  return commitDraftEdit(workspace, line, ({ lines }) => ({
    label: `Restore “${line.description}”`,
    lines: [...lines.filter((other) => other.id !== line.id), line],
  }));
}

/** Swaps `line` with its neighbour of the same kind. `offset` is -1 for up and 1 for down. */
export function moveLine(workspace, line, offset) {
  const label = `Move “${line.description}”`;
  return commitDraftEdit(workspace, line, ({ lines }) => {
    const movedLine = requireLine(lines, line);
    const siblings = lines.filter((other) => other.kind === movedLine.kind);
    const neighbour = siblings[siblings.indexOf(movedLine) + offset];
    if (!neighbour) return { label };

    const swaps = new Map([
      [movedLine, neighbour],
      [neighbour, movedLine],
    ]);
    // Swapping equal positions, which two devices can assign, would change nothing.
    const hasTies = new Set(lines.map((other) => other.position)).size < lines.length;
    const reorderedLines = lines.map((previous, index) => {
      const next = swaps.get(previous) ?? previous;
      const position = hasTies ? index + 1 : previous.position;
      return next.position === position ? next : { ...next, position };
    });
    return { label, lines: reorderedLines };
  });
}
