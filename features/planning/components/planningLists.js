import FloorplanList from '../../floorplans/components/FloorplanList';
import PermitList from '../../permits/components/PermitList';
import ResourceList from '../../resources/components/ResourceList';
import TaskList from '../../tasks/components/TaskList';

/**
 * The lists of the Planning segment by collection. Each takes `{ project, Layout, recordId }`,
 * opens `recordId` at once, and draws itself through `Layout`: PlanningSection for a preview or
 * PlanningPage for a whole screen. A layout receives:
 *
 * - `list`: constants, `{ collection, title, itemName, icon, purpose, previewCount }`
 * - `project`, `items`, `renderRow(item)`, and `onAdd` when the user may add
 * - optionally `detail` in place of the count, and `filter` with its `noMatchesMessage`
 * - `children`: the list's open sheets
 */
export const PLANNING_LISTS = {
  tasks: TaskList,
  permits: PermitList,
  floorplans: FloorplanList,
  resources: ResourceList,
};
