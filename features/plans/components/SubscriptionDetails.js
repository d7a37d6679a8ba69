import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { hasProPlan } from '../../../domain/plans';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCompany } from '../../../hooks/useRecords';
import { toDateString } from '../../../utils/dates';
import PlanBadge from './PlanBadge';
import PlanUsage from './PlanUsage';
import ProBenefits from './ProBenefits';
import ProOffer from './ProOffer';

function ProPlan({ expiryText }) {
  return (
    <>
      <ProBenefits />
      <Card>
        <ListRow
          leading={<IconTile icon="checkmark-circle-outline" tone="green" />}
          title="Pro is on"
          subtitle={expiryText ? `Paid until ${expiryText}` : 'No end date'}
        />
      </Card>
      <Text variant="caption">
        If you subscribed in the app, you can cancel under Subscriptions in your App Store or Google
        Play account. Going back to Free deletes nothing: you keep and can edit all your work.
      </Text>
    </>
  );
}

function FreePlan({ company, expiryText }) {
  return (
    <>
      {expiryText && (
        <Notice
          kind="warning"
          message={`Pro ended on ${expiryText}. Nothing was deleted, but you can’t add projects or people past the free limits.`}
        />
      )}
      <Card isPadded>
        <Row justify="space-between">
          <Text variant="section" role="heading">
            Your plan
          </Text>
          <PlanBadge company={company} />
        </Row>
        <PlanUsage />
      </Card>
      <ProOffer />
    </>
  );
}

export default function SubscriptionDetails() {
  const company = useCompany();
  const { formatDate } = useFormatters();
  const expiryText = company?.planExpiresAt
    ? formatDate(toDateString(company.planExpiresAt), 'long')
    : null;
  return hasProPlan(company) ? (
    <ProPlan expiryText={expiryText} />
  ) : (
    <FreePlan company={company} expiryText={expiryText} />
  );
}
