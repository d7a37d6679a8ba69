import { toStoredPeriod } from '../../domain/events';
import { parseDateString } from '../../utils/dates';
import { getRelativeDate } from './createFirm';

// `day` and `lastDay` count from today. An event without `hours` lasts all day.
const EVENTS = [
  { title: 'Order cable and accessories', day: -5, hours: [8, 9], project: 'kitchenRewire' },
  {
    title: 'Site visit',
    day: 0,
    hours: [10, 11],
    project: 'loftConversion',
    notes: 'Measure up for the quote and check the existing consumer unit.',
  },
  {
    title: 'Worktop fitters on site',
    day: 1,
    hours: [13, 16],
    project: 'kitchenRewire',
    isByCrew: true,
  },
  { title: 'Handover with the client', day: 3, hours: [9, 10], project: 'shopLighting' },
  { title: 'Van service', day: 16 },
  { title: 'Wiring regulations course', day: 23, lastDay: 25 },
];

const getTime = (dayCount, hour) => parseDateString(getRelativeDate(dayCount)).setHours(hour);

export function seedCalendar({ firm, crew, projects }) {
  for (const { day, lastDay = day, hours, project, isByCrew, ...fields } of EVENTS) {
    const [startHour, endHour] = hours ?? [0, 0];
    const period = toStoredPeriod({
      start: getTime(day, startHour),
      end: getTime(lastDay, endHour),
      allDay: !hours,
    });
    firm.add(
      'events',
      { ...fields, ...period, projectId: project ? projects[project].id : null },
      { author: isByCrew ? crew[0] : firm.owner },
    );
  }
}
