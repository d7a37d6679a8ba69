import fc from 'fast-check';
import { createFormatters } from '../../utils/createFormatters';
import { CALCULATORS, listCalculatorGroups } from '.';
import { evaluateCalculator, getInitialEntries, getInputUnit } from './evaluateCalculator';

const { formatNumber } = createFormatters({ languageTag: 'en-GB' });

function evaluate(id, entries, units = 'metric') {
  const allEntries = { ...getInitialEntries(CALCULATORS[id], units), ...entries };
  return evaluateCalculator(CALCULATORS[id], allEntries, { units, formatNumber });
}

const listFigures = (...parameters) =>
  evaluate(...parameters).result.figures.map((figure) => figure.text);

describe('metric results', () => {
  test.each([
    ['ohmsLaw', { voltage: 240, current: 20 }, ['12 Ω', '4,800 W']],
    ['ohmsLaw', { voltage: 240, resistance: 12 }, ['20 A', '4,800 W']],
    ['ohmsLaw', { voltage: 240, power: 4800 }, ['20 A', '12 Ω']],
    ['ohmsLaw', { current: 20, resistance: 12 }, ['240 V', '4,800 W']],
    ['ohmsLaw', { current: 20, power: 4800 }, ['240 V', '12 Ω']],
    ['ohmsLaw', { resistance: 12, power: 4800 }, ['240 V', '20 A']],
    ['ohmsLaw', { voltage: 5, resistance: 10000 }, ['0.0005 A', '0.0025 W']],
    ['ohmsLaw', { voltage: 230, resistance: 4.7 }, ['48.94 A', '11,255 W']],
    ['voltageDrop', { crossSection: 2.5, current: 16, length: 18 }, ['4.03 V', '5.18 V']],
    ['threePhaseCurrent', { load: 15 }, ['25.47 A']],
    ['timberVolume', { thickness: 50, width: 100, length: 4.8, pieceCount: 10 }, ['0.24 m³']],
    ['stairRise', { totalHeight: 2600, riserCount: 13 }, ['200 mm']],
    ['rafterLength', { run: 2.7, overhang: 300, pitch: 60 }, ['6,000 mm']],
    ['bricks', { area: 12, waste: 10 }, ['792 bricks']],
    ['bricks', { area: 10, waste: null, presetRate: 'other', rate: 51.05 }, ['511 bricks']],
    ['concreteVolume', { length: 4, width: 3, depth: 100 }, ['1.26 m³']],
    ['paint', { area: 40, coatCount: 2 }, ['8 L']],
    ['roomPaint', { length: 4, width: 3, height: 2.5, openingArea: 5 }, ['6 L']],
    [
      'roomPaint',
      { length: 4, width: 3, height: 2.5, includesCeiling: 'wallsAndCeiling' },
      ['9.4 L'],
    ],
    ['wallpaper', { wallLength: 14, height: 2.4 }, ['7 rolls']],
    ['wallpaper', { wallLength: 14, height: 2.4, repeat: 640 }, ['9 rolls']],
    ['pipeVolume', { bore: 20, length: 20 }, ['6.28 L']],
    ['drainFall', { length: 12, gradient: 40 }, ['300 mm']],
  ])('%s of %j is %j', (id, entries, expected) => {
    expect(listFigures(id, entries)).toEqual(expected);
  });
});

describe('imperial results', () => {
  test.each([
    ['timberVolume', { thickness: 2, width: 4, length: 8 }, ['5.33 bd ft']],
    ['bricks', { area: 100, waste: 0, presetRate: 'usModular' }, ['675 bricks']],
    ['bricks', { area: 100, waste: 0 }, ['558 bricks']],
    ['stairRise', { totalHeight: 102, riserCount: 13 }, ['7 7/8″']],
    ['rafterLength', { run: 12, pitch: 5 }, ['13′ 0″']],
    ['concreteVolume', { length: 9, width: 9, depth: 4, waste: 0 }, ['1 yd³']],
    ['paint', { area: 600, coverage: 400 }, ['3 US gal']],
    ['pipeVolume', { bore: 1, length: 100 }, ['4.08 US gal']],
    ['drainFall', { length: 30, gradient: 0.25 }, ['7 1/2″']],
  ])('%s of %j is %j', (id, entries, expected) => {
    expect(listFigures(id, entries, 'imperial')).toEqual(expected);
  });

  test.each([
    ['12', 3.31],
    ['4/0', 107.22],
  ])('%s AWG is %d mm²', (gaugeCrossSection, expected) => {
    const entries = { gaugeCrossSection, current: 16, length: 50 };
    expect(evaluate('voltageDrop', entries, 'imperial').outputs.crossSection).toBeCloseTo(expected);
  });
});

test('the percentage of supply uses the drop at operating temperature', () => {
  const { detail } = evaluate('voltageDrop', { current: 16, length: 18 }).result;
  expect(detail).toBe('2.25% of 230 V when warm');
});

test('a stair has one tread fewer than it has risers', () => {
  const { outputs } = evaluate('stairRise', { totalHeight: 2600, riserCount: 13, going: 250 });
  expect(outputs.run).toBeCloseTo(3);
});

test('the working repeats the inputs with their units', () => {
  expect(evaluate('paint', { area: 40 }).result.working).toBe('40 m² × 2 coats ÷ 10 m²/L');
});

test.each([
  ['paint', { area: '12abc' }, { area: 'Enter a number.' }],
  ['paint', { area: -4 }, { area: 'Enter more than 0.' }],
  ['paint', { area: 40, coverage: 0 }, { coverage: 'Enter more than 0.' }],
  ['paint', { area: 40, coatCount: 1.5 }, { coatCount: 'Enter a whole number.' }],
  ['paint', { area: 2e6 }, { area: 'Enter 1 million or less.' }],
  ['ohmsLaw', { voltage: 240, current: 0 }, { current: 'Enter more than 0.' }],
  ['bricks', { area: 12, waste: -5 }, { waste: 'Enter 0 or more.' }],
  ['bricks', { area: 12, waste: 101 }, { waste: 'Enter 0 to 100.' }],
  ['threePhaseCurrent', { load: 5, powerFactor: 85 }, { powerFactor: 'Enter 1 or less.' }],
  ['rafterLength', { run: 3, pitch: 90 }, { pitch: 'That’s steeper than 85°.' }],
  [
    'wallpaper',
    { wallLength: 4, height: 11 },
    { rollLength: 'The roll is shorter than one drop.' },
  ],
  [
    'roomPaint',
    { length: 1, width: 1, height: 2, openingArea: 8 },
    { openingArea: 'Enter less than the area of the walls.' },
  ],
])('%s of %j is the inline error %j', (id, entries, expected) => {
  const { errors, result } = evaluate(id, entries);
  expect({ errors, result }).toEqual({ errors: expected, result: undefined });
});

test('Ohm’s law refuses a third value, which could contradict the others', () => {
  const { errors } = evaluate('ohmsLaw', { voltage: 240, current: 20, power: 5 });
  expect(Object.keys(errors)).toEqual(['voltage', 'current', 'power']);
});

test('an empty input is a prompt and not an error', () => {
  expect(evaluate('paint', {})).toMatchObject({ errors: {}, prompt: 'Enter the area.' });
});

test('a saved entry that is not usable falls back to the default', () => {
  const savedEntries = { area: 12, waste: 'lots', presetRate: 'discontinued' };
  expect(getInitialEntries(CALCULATORS.bricks, 'metric', savedEntries)).toEqual({
    area: 12,
    waste: 10,
    presetRate: 'standard',
    rate: null,
  });
});

test('the company’s own trades come first', () => {
  const tradeIds = listCalculatorGroups(['plumbing', 'masonry']).map((group) => group.trade.id);
  expect(tradeIds).toEqual(['masonry', 'plumbing', 'electrical', 'carpentry', 'painting']);
});

describe.each(Object.keys(CALCULATORS))('%s', (id) => {
  const { inputs } = CALCULATORS[id];

  function generateEntries(numberArbitrary) {
    const generateEntry = (input) => {
      if (input.options) return fc.constantFrom(...input.options.map((option) => option.id));
      const number = input.isInteger ? fc.integer({ min: 1, max: 20 }) : numberArbitrary;
      return input.isOptional ? fc.option(number, { freq: 2 }) : number;
    };
    return fc.record(Object.fromEntries(inputs.map((input) => [input.name, generateEntry(input)])));
  }

  function convertToMetric(imperialEntries) {
    const convertEntry = (input, entry) =>
      typeof entry === 'number'
        ? getInputUnit(input, 'metric').fromBase(getInputUnit(input, 'imperial').toBase(entry))
        : entry;
    return Object.fromEntries(
      inputs.map((input) => [input.name, convertEntry(input, imperialEntries[input.name])]),
    );
  }

  test('metric and imperial agree', () => {
    const hundredths = fc.integer({ min: 1, max: 4000 }).map((count) => count / 100);
    fc.assert(
      fc.property(generateEntries(hundredths), (entries) => {
        const { outputs } = evaluate(id, entries, 'imperial');
        fc.pre(outputs !== undefined);
        // A wire gauge has no metric field of its own.
        const metricEntries = { ...convertToMetric(entries), crossSection: outputs.crossSection };
        const metricOutputs = evaluate(id, metricEntries).outputs;
        for (const [name, value] of Object.entries(outputs)) {
          if (typeof value === 'number' && value > 0)
            expect(metricOutputs[name] / value).toBeCloseTo(1, 9);
        }
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('never shows NaN or Infinity', () => {
    const extremes = fc.constantFrom(-1, 0, 1e-30, 1e-6, 0.5, 1, 90, 1e6, 1e30);
    fc.assert(
      fc.property(
        generateEntries(extremes),
        fc.constantFrom('metric', 'imperial'),
        (entries, units) => {
          const { result, prompt } = evaluate(id, entries, units);
          expect(JSON.stringify(result ?? prompt)).not.toMatch(/NaN|Infinity|∞|undefined|null/);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
