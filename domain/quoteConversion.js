import { createRecord } from './records/changes';
import { selectRecords, selectTable } from './records/selectors';

// The id depends only on the line's origin, so no revision and no second device repeats a line.
const getTargetId = (line) => `quote-${line.originId}`;
const TARGET_COLLECTIONS = { service: 'tasks', material: 'materialItems' };

/** The lines of a sent `quote` that have never become a task or a material, even a deleted one. */
export function selectUnconvertedLines(state, { projectId, sentSnapshot }) {
  return sentSnapshot.lines.filter(
    (line) => !selectTable(state, TARGET_COLLECTIONS[line.kind], projectId)[getTargetId(line)],
  );
}

/** Creates a task or a material, without its price, for each unconverted line of one of `kinds`. */
export function createConversionChanges(state, quote, kinds) {
  const { projectId } = quote;
  const lastPosition = selectRecords(state, 'tasks', projectId).reduce(
    (highest, task) => Math.max(highest, task.position),
    0,
  );
  return selectUnconvertedLines(state, quote)
    .filter((line) => kinds.includes(line.kind))
    .map((line, index) => {
      const fields =
        line.kind === 'service'
          ? { title: line.description, position: lastPosition + index + 1 }
          : { name: line.description, qty: line.qty, unit: line.unit };
      const id = getTargetId(line);
      return createRecord(TARGET_COLLECTIONS[line.kind], { id, projectId, ...fields });
    });
}
