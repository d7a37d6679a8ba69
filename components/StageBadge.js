import { STAGE_TONES } from '../constants/colors';
import { STAGES } from '../domain/stages';
import Badge from './Badge';

export default function StageBadge({ stage }) {
  return (
    <Badge
      label={STAGES[stage].label}
      icon={`${STAGES[stage].icon}-outline`}
      tone={STAGE_TONES[stage]}
    />
  );
}
