import { getEventDates } from '../../../domain/events';
import { toDateString } from '../../../utils/dates';
import { formatDateRange } from '../../../utils/formatDateRange';
import { joinCaption } from '../../../utils/text';
import { isEntryOverdue } from './calendarEntries';

/** "All day", "10:00–11:00", or the dates as well when the event covers several days. */
export function describeEventTime(event, { formatDate, formatTime }) {
  const { firstDate, lastDate } = getEventDates(event);
  const isOneDay = firstDate === lastDate;
  if (event.allDay) return isOneDay ? 'All day' : formatDateRange(firstDate, lastDate, formatDate);
  if (isOneDay) return `${formatTime(event.start)}–${formatTime(event.end)}`;
  const formatInstant = (time) => `${formatDate(toDateString(time))}, ${formatTime(time)}`;
  return `${formatInstant(event.start)} – ${formatInstant(event.end)}`;
}

// Each returns `{ title, detail }`. `pastDate` is the formatted date of an overdue entry.
const DESCRIBERS = {
  event: ({ record }, { formatters }) => ({
    title: record.title,
    detail: describeEventTime(record, formatters),
  }),
  projectStart: ({ record }) => ({ title: record.title, detail: 'Project starts' }),
  projectDue: ({ record }, { pastDate }) => ({
    title: record.title,
    detail: pastDate ? `Project was due ${pastDate}` : 'Project due',
  }),
  task: ({ record, isDone }, { pastDate }) => {
    const dueText = pastDate ? `Task was due ${pastDate}` : 'Task due';
    return { title: record.title, detail: isDone ? 'Task done' : dueText };
  },
  permit: ({ record }, { pastDate }) => ({
    title: `${record.type} ${pastDate ? 'expired' : 'expires'}`,
    detail: pastDate,
  }),
  booking: ({ record }, { formatters }) => ({
    title: record.name,
    detail: `Booked ${formatDateRange(record.from, record.to, formatters.formatDate)}`,
  }),
};

/** `{ title, caption, isOverdue }` of a calendar entry. `project` is undefined when it has none. */
export function describeEntry(entry, project, { currentDate, formatters }) {
  const isOverdue = isEntryOverdue(entry, currentDate);
  const pastDate = isOverdue && formatters.formatDate(entry.lastDate);
  const { title, detail } = DESCRIBERS[entry.kind](entry, { pastDate, formatters });
  const context = entry.record.id === project?.id ? project.clientName : project?.title;
  return { title, caption: joinCaption(detail, context), isOverdue };
}
