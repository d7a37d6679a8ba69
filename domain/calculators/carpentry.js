import { formatCount } from '../../utils/text';

const MAX_ROOF_PITCH = (85 * Math.PI) / 180;

export const timberVolume = {
  id: 'timberVolume',
  title: 'Timber volume',
  summary: 'Cubic measure and board feet',
  icon: 'layers-outline',
  note: 'Yards price by the nominal size, before planing.',
  inputs: [
    { name: 'thickness', label: 'Thickness', measure: 'shortLength' },
    { name: 'width', label: 'Width', measure: 'shortLength' },
    { name: 'length', label: 'Length', measure: 'length' },
    { name: 'pieceCount', label: 'Pieces', measure: 'count', isInteger: true, defaultEntry: 1 },
  ],
  calculate: ({ thickness, width, length, pieceCount }) => ({
    volume: thickness * width * length * pieceCount,
  }),
  describe({ thickness, width, length, pieceCount, volume }, formatter) {
    const { formatInput, formatResult, toQuantity } = formatter;
    const section = `${formatInput('shortLength', thickness)} × ${formatInput('shortLength', width)}`;
    return {
      figures: [{ label: 'Volume', text: formatResult('timberVolume', volume) }],
      detail: `The same as ${formatResult('otherTimberVolume', volume)}`,
      working: `${section} × ${formatInput('length', length)} × ${formatCount(pieceCount, 'piece')}`,
      material: { description: `Timber, ${section}`, ...toQuantity('timberVolume', volume) },
    };
  },
};

export const stairRise = {
  id: 'stairRise',
  title: 'Stair rise',
  summary: 'Equal risers, total run and pitch',
  icon: 'stats-chart-outline',
  note: 'Measure from finished floor to finished floor, and the tread from nosing to nosing. Check the result against your building rules.',
  inputs: [
    { name: 'totalHeight', label: 'Total height', measure: 'shortLength', isFullWidth: true },
    { name: 'riserCount', label: 'Number of risers', measure: 'count', isInteger: true },
    { name: 'going', label: 'Tread (optional)', measure: 'shortLength', isOptional: true },
  ],
  calculate({ totalHeight, riserCount, going }) {
    const rise = totalHeight / riserCount;
    // The top riser meets the landing, so there is one tread fewer.
    return going
      ? { rise, run: going * (riserCount - 1), pitch: Math.atan(rise / going) }
      : { rise };
  },
  describe({ totalHeight, riserCount, going, rise, run, pitch }, formatter) {
    const { formatInput, formatResult, formatDimension } = formatter;
    return {
      figures: [{ label: 'Each rise', text: formatDimension('shortLength', rise) }],
      detail:
        going && `Run of ${formatDimension('cutLength', run)} at ${formatResult('angle', pitch)}`,
      working: `${formatInput('shortLength', totalHeight)} ÷ ${formatCount(riserCount, 'riser')}`,
    };
  },
};

export const rafterLength = {
  id: 'rafterLength',
  title: 'Rafter length',
  summary: 'A common rafter from run and pitch',
  icon: 'home-outline',
  note: 'The run is level, from the outside of the wall plate to the face of the ridge. The overhang is level too.',
  inputs: [
    { name: 'run', label: 'Run', measure: 'length', isFullWidth: true },
    { name: 'pitch', label: 'Pitch', measure: 'roofPitch' },
    { name: 'overhang', label: 'Overhang', measure: 'shortLength', allowsZero: true },
  ],
  validate: ({ pitch }) => pitch > MAX_ROOF_PITCH && { pitch: 'That’s steeper than 85°.' },
  calculate: ({ run, pitch, overhang }) => ({
    length: (run + overhang) / Math.cos(pitch),
    rise: run * Math.tan(pitch),
  }),
  describe: ({ run, pitch, overhang, length, rise }, formatter) => ({
    figures: [{ label: 'Rafter length', text: formatter.formatDimension('cutLength', length) }],
    detail: `Rises ${formatter.formatDimension('cutLength', rise)} to the ridge`,
    working: `${formatter.formatInput('length', run + overhang)} ÷ cos ${formatter.formatResult('angle', pitch)}`,
  }),
};
