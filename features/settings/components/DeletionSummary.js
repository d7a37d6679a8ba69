import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { hasProPlan } from '../../../domain/plans';
import { useCompany, useIsOwner } from '../../../hooks/useRecords';

function listConsequences(company, isOwner) {
  return [
    {
      icon: 'person-outline',
      text: 'Your login, your forum posts and everything Setout keeps on this phone are deleted.',
    },
    isOwner && {
      icon: 'business-outline',
      text: `${company.name} is deleted too, with every project, quote, client and photo. Your crew loses access.`,
    },
    !isOwner && {
      icon: 'time-outline',
      text: 'Hours and photos you added for a company stay with it, without your name or email.',
    },
    company && { icon: 'download-outline', text: 'To keep a copy, use Export my data first.' },
  ].filter(Boolean);
}

/** What deleting the account removes, for this user's role. */
export default function DeletionSummary() {
  const company = useCompany();
  const isOwner = useIsOwner();
  return (
    <>
      {listConsequences(company, isOwner).map(({ icon, text }) => (
        <Row key={icon} gap="md" align="flex-start">
          <Icon name={icon} color="secondary" />
          <Text style={styles.text}>{text}</Text>
        </Row>
      ))}
      {isOwner && hasProPlan(company) && (
        <Notice
          kind="warning"
          message="This doesn’t cancel a Pro subscription. Cancel it in your App Store or Google Play account, or you’ll keep being charged."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
