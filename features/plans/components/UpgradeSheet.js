import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { FREE_PLAN_LIMITS } from '../../../domain/plans';
import { formatCount } from '../../../utils/text';
import PlanUsage from './PlanUsage';
import ProOffer from './ProOffer';

const EXPLANATIONS = {
  projects: `The free plan covers ${formatCount(FREE_PLAN_LIMITS.activeProjectCount, 'active project')}. Close a finished one, or go Pro.`,
  collaborators: `The free plan covers ${formatCount(FREE_PLAN_LIMITS.collaboratorCount, 'collaborator')}, invited or active. Go Pro to bring in the rest of your crew.`,
};

/**
 * Opens in place of an action that the free plan blocks. `reason` is a key of EXPLANATIONS.
 * `onUpgraded` runs instead of `onClose` after a purchase, to resume that action.
 */
export default function UpgradeSheet({ reason, onClose, onUpgraded = onClose }) {
  return (
    <Sheet title="Upgrade to Pro" onClose={onClose}>
      <Text color="secondary">{EXPLANATIONS[reason]}</Text>
      <PlanUsage />
      <ProOffer onUpgraded={onUpgraded} />
    </Sheet>
  );
}
