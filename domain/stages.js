export const STAGES = {
  quoting: { label: 'Quoting', icon: 'calculator' },
  planning: { label: 'Planning', icon: 'clipboard' },
  execution: { label: 'Execution', icon: 'construct' },
  completion: { label: 'Completion', icon: 'flag' },
  closed: { label: 'Closed', icon: 'checkmark-circle' },
};

export const STAGE_IDS = Object.keys(STAGES);

/** An active project counts toward the free plan's limit and loads at launch. */
export function isProjectActive(project) {
  return !project.deleted && project.stage !== 'closed';
}
