import { sortItems } from '../../utils/collections';
import { TRADES } from '../trades';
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
const CALCULATORS_BY_TRADE = {
  electrical: [ohmsLaw, voltageDrop, threePhaseCurrent],
  carpentry: [timberVolume, stairRise, rafterLength],
  masonry: [bricks, concreteVolume],
  painting: [paint, roomPaint, wallpaper],
  plumbing: [pipeVolume, drainFall],
};

export const CALCULATORS = Object.fromEntries(
  Object.values(CALCULATORS_BY_TRADE)
    .flat()
    .map((calculator) => [calculator.id, calculator]),
);

/** `{ trade, calculators }` for each trade that has calculators, those in `ownTradeIds` first. */
export function listCalculatorGroups(ownTradeIds) {
  const trades = TRADES.filter(({ id }) => id in CALCULATORS_BY_TRADE);
  return sortItems(trades, ({ id }) => (ownTradeIds.includes(id) ? 0 : 1)).map((trade) => ({
    trade,
    calculators: CALCULATORS_BY_TRADE[trade.id],
  }));
}
