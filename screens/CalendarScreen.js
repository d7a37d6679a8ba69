import CalendarTab from '../features/calendar/components/CalendarTab';

export default function CalendarScreen() {
  return <CalendarTab />;
}
