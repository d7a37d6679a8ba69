const createTemplate = (tradeId, title, itemTexts) => ({ tradeId, title, itemTexts });

const TEMPLATES = [
  createTemplate('electrical', 'Safe isolation', [
    'Circuit identified and client told',
    'Voltage tester proved on a known source',
    'Supply isolated, locked off and labelled',
    'Circuit tested dead between all conductors',
    'Voltage tester proved again',
  ]),
  createTemplate('electrical', 'Electrical testing', [
    'Visual inspection complete',
    'Continuity of protective conductors',
    'Insulation resistance',
    'Polarity',
    'Earth fault loop impedance',
    'RCD or GFCI trips in time',
    'Circuits labelled and results recorded',
  ]),
  createTemplate('carpentry', 'Framing', [
    'Timber dry, straight and the right grade',
    'Layout checked against the drawings',
    'Studs plumb and at the right centres',
    'Openings square and to size',
    'Blocking in for fixtures',
  ]),
  createTemplate('carpentry', 'Doors and trim', [
    'Pipes and cables located before fixing',
    'Linings plumb and level',
    'Doors close with even gaps',
    'Locks and handles work',
    'Joints tight and fixings filled',
  ]),
  createTemplate('masonry', 'Brick and block work', [
    'No frost or heavy rain forecast',
    'Set out square, with levels marked',
    'Damp-proof course lapped',
    'Wall ties in and cavity clean',
    'Lintels have full bearing',
    'New work covered overnight',
  ]),
  createTemplate('painting', 'Surface preparation', [
    'Colours and finish confirmed with the client',
    'Old paint checked for lead',
    'Floors and furniture covered',
    'Cracks filled and sanded',
    'Surfaces clean, dry and primed',
    'Edges masked',
  ]),
  createTemplate('plumbing', 'Pipework testing', [
    'Stop valve found and working',
    'Pipes clipped and insulated',
    'Pressure test passed',
    'System flushed',
    'Wastes fall and traps hold water',
    'Joints dry at working temperature',
  ]),
  createTemplate('general', 'Site set-up', [
    'Existing damage photographed',
    'Asbestos information checked',
    'Water, gas and power shut-offs found',
    'Floors and access route protected',
    'First aid kit and extinguisher on site',
  ]),
  createTemplate('general', 'End of day', [
    'Services left safe',
    'Waste cleared and floors swept',
    'Progress photographed',
    'Tools packed and site locked',
  ]),
];

/** The starter checklists for `tradeIds`, then the general ones, which suit every trade. */
export function listChecklistTemplates(tradeIds) {
  return TEMPLATES.filter(({ tradeId }) => tradeId === 'general' || tradeIds.includes(tradeId));
}
