import { useState } from 'react';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import { useCompany, useMemberName } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useSession';
import { useUnsyncedCounts } from '../../../hooks/useSyncStatus';
import { formatCount } from '../../../utils/text';
import RemoveMemberSheet from './RemoveMemberSheet';

/** A collaborator's company, and the way to leave it. */
export default function MembershipSection() {
  const { uid } = useWorkspace();
  const company = useCompany();
  const ownerName = useMemberName(company?.ownerId);
  const { waitingCount } = useUnsyncedCounts();
  const [isLeaving, setIsLeaving] = useState(false);
  if (!company) return null;
  return (
    <Section title="Company">
      <Card>
        <ListRow
          title={company.name}
          subtitle={`Run by ${ownerName}`}
          leading={<Avatar name={company.name} tone="blue" />}
        />
        <LinkRow icon="exit-outline" title="Leave company" onPress={() => setIsLeaving(true)} />
      </Card>
      {isLeaving && (
        <RemoveMemberSheet
          memberId={uid}
          title={`Leave ${company.name}?`}
          message="The company’s projects leave this phone, and you’d need a new invite to come back. Your logged hours and photos stay with it."
          confirmLabel="Leave company"
          onClose={() => setIsLeaving(false)}
        >
          {waitingCount > 0 && (
            <Notice
              kind="warning"
              message={`${formatCount(waitingCount, 'change')} still to sync won’t reach the company if you leave now.`}
            />
          )}
        </RemoveMemberSheet>
      )}
    </Section>
  );
}
