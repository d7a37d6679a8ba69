import EventForm from '../features/calendar/components/EventForm';

export default function EventFormScreen({ route, navigation }) {
  return <EventForm {...route.params} onSaved={() => navigation.goBack()} />;
}
