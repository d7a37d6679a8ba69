import Card from '../../../components/Card';
import LinkRow from '../../../components/LinkRow';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import RatingStars, { RATING_LABELS } from './RatingStars';

export default function FeedbackSection({ feedback, canManage, onEdit }) {
  if (!feedback?.rating) {
    return (
      canManage && (
        <Section title="Client feedback">
          <Card>
            <LinkRow
              icon="star-outline"
              tone="yellow"
              title="Add their rating"
              subtitle="Needed to close the project"
              onPress={onEdit}
            />
          </Card>
        </Section>
      )
    );
  }
  return (
    <Section
      title="Client feedback"
      action={canManage && { label: 'Edit', accessibilityLabel: 'Edit feedback', onPress: onEdit }}
    >
      <Card isPadded>
        <Row wraps>
          <RatingStars rating={feedback.rating} />
          <Text variant="row">{RATING_LABELS[feedback.rating]}</Text>
          <SyncBadge collection="feedback" id={feedback.id} />
        </Row>
        {Boolean(feedback.comment) && <Text color="secondary">{feedback.comment}</Text>}
      </Card>
    </Section>
  );
}
