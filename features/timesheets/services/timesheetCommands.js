import { selectRecords } from '../../../domain/records/selectors';
import { CSV_PREFIX, formatCsvRows } from '../../../utils/csv';
import { parseDateString } from '../../../utils/dates';
import { toFileName } from '../../../utils/text';

const COLUMNS = ['Person', 'Date', 'Project', 'Hours', 'Minutes', 'Notes'];

function listRows({ name, days }) {
  return days.flatMap(({ date, projects }) =>
    projects.map(({ title, durationMinutes, notes }) => {
      const hours = Math.round((durationMinutes * 100) / 60) / 100;
      return [name, date, title, hours, durationMinutes, notes];
    }),
  );
}

/** Shares one CSV row per person, day and project. */
export async function shareTimesheets({ services }, { timesheets, weekStart }) {
  const { files, sharing } = services.device;
  const title = `Timesheet ${weekStart}${timesheets.length === 1 ? ` ${timesheets[0].name}` : ''}`;
  const csv = CSV_PREFIX + formatCsvRows([COLUMNS, ...timesheets.flatMap(listRows)]);
  const uri = await files.writeTemporaryFile(`${toFileName(title)}.csv`, csv);
  await sharing.shareFile(uri, { mime: 'text/csv', title });
}

/** Launch leaves closed projects on disk, but one that closed this week has hours in it. */
export function loadProjectsClosedSince({ store }, date) {
  const time = parseDateString(date).getTime();
  const projects = selectRecords(store.getState(), 'projects').filter(
    (project) => project.fieldGroupUpdatedAt.stage >= time,
  );
  return store.loadProjects(projects.map((project) => project.id));
}
