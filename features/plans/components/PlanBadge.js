import Badge from '../../../components/Badge';
import { hasProPlan } from '../../../domain/plans';

export default function PlanBadge({ company }) {
  return hasProPlan(company) ? <Badge label="Pro" tone="blue" /> : <Badge label="Free" />;
}
