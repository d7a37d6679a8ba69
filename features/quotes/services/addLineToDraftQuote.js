import { selectMatchingItem } from '../../../domain/priceBook';
import { addLine } from './lineCommands';

/**
 * Adds a line to the draft of `project`, which is started, or revised from the sent quote, if there
 * is none. Without a `unitPrice` the line takes the price book's for that description and unit, or 0.
 * Resolves to the draft's `{ id, number }`.
 */
export function addLineToDraftQuote(workspace, project, line) {
  const item = selectMatchingItem(workspace.store.getState(), line);
  const bookPrice = item && item.unit === line.unit ? item.unitPrice : 0;
  return addLine(
    workspace,
    { projectId: project.id },
    { ...line, unitPrice: line.unitPrice ?? bookPrice },
    { updatesPriceBook: line.unitPrice > 0 },
  );
}
