export const pipeVolume = {
  id: 'pipeVolume',
  title: 'Pipe volume',
  summary: 'What a run of pipe holds',
  icon: 'water-outline',
  note: 'Use the inside diameter, which differs from the size that the pipe is sold by.',
  inputs: [
    { name: 'bore', label: 'Bore', measure: 'shortLength' },
    { name: 'length', label: 'Length', measure: 'length' },
  ],
  calculate: ({ bore, length }) => ({ volume: Math.PI * (bore / 2) ** 2 * length }),
  describe: ({ bore, length, volume }, { formatInput, formatResult }) => ({
    figures: [{ label: 'The pipe holds', text: formatResult('liquidVolume', volume) }],
    working: `π × (${formatInput('shortLength', bore)} ÷ 2)² × ${formatInput('length', length)}`,
  }),
};

export const drainFall = {
  id: 'drainFall',
  title: 'Drain fall',
  summary: 'The drop over a run at a gradient',
  icon: 'analytics-outline',
  note: 'The gradient you need depends on the pipe size, the flow and your building rules.',
  inputs: [
    { name: 'length', label: 'Length of run', measure: 'length' },
    {
      name: 'gradient',
      label: 'Gradient',
      measure: 'gradient',
      defaultEntry: { metric: 40, imperial: 0.25 },
    },
  ],
  calculate: ({ length, gradient }) => ({ fall: length * gradient }),
  describe: ({ length, gradient, fall }, { formatInput, formatResult, formatDimension }) => ({
    figures: [{ label: 'Total fall', text: formatDimension('shortLength', fall) }],
    working: `${formatInput('length', length)} at ${formatInput('gradient', gradient)} (${formatResult('percentage', gradient)})`,
  }),
};
