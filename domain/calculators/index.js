import { sortItems } from '../../utils/collections';
import { rafterLength, stairRise, timberVolume } from './carpentry';
import { ohmsLaw, threePhaseCurrent, voltageDrop } from './electrical';
import { bricks, concreteVolume } from './masonry';
import { paint, roomPaint, wallpaper } from './painting';
import { drainFall, pipeVolume } from './plumbing';

/**
 * A calculator is a declaration, which `evaluateCalculator` runs:
 *
 * - `inputs`: `{ name, label }` with a `measure` (a key of MEASURES) or `options`, and optionally
 *   `defaultEntry` (one, or one per unit system), `allowsZero` (empty then means 0), `isInteger`,
 *   `isOptional`, `isFullWidth` and `isShown(entries, units)`.
 * - `getPrompt(values)`, optional: what is still missing.
 * - `validate(values)`, optional: messages by input name, or falsy when valid.
 * - `calculate(values)`: the formula, from base units to base units.
 * - `describe(valuesAndOutputs, formatter)`: `{ figures, detail, working, material }`.
 */
const GROUPS = [
  { tradeId: 'electrical', calculators: [ohmsLaw, voltageDrop, threePhaseCurrent] },
  { tradeId: 'carpentry', calculators: [timberVolume, stairRise, rafterLength] },
  { tradeId: 'masonry', calculators: [bricks, concreteVolume] },
  { tradeId: 'painting', calculators: [paint, roomPaint, wallpaper] },
  { tradeId: 'plumbing', calculators: [pipeVolume, drainFall] },
];

export const CALCULATORS = Object.fromEntries(
  GROUPS.flatMap((group) => group.calculators).map((calculator) => [calculator.id, calculator]),
);

/** The five trade groups, those in `ownTradeIds` first. */
export function listCalculatorGroups(ownTradeIds) {
  return sortItems(GROUPS, (group) => (ownTradeIds.includes(group.tradeId) ? 0 : 1));
}
