import Sheet from '../../../components/sheets/Sheet';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import StageBadge from '../../../components/StageBadge';
import { formatCount } from '../../../utils/text';
import { sortJobs } from '../services/jobSearch';

/** Chooses among jobs whose pins overlap at every zoom. */
export default function SiteJobsSheet({ jobs, onSelect, onClose }) {
  function selectJob(job) {
    onClose();
    onSelect(job);
  }
  return (
    <Sheet title={`${formatCount(jobs.length, 'job')} at this site`} onClose={onClose}>
      <Card>
        {sortJobs(jobs, { order: 'newest' }).map((job) => (
          <ListRow
            key={job.id}
            title={job.project.title}
            subtitle={job.project.clientName}
            trailing={<StageBadge stage={job.stage} />}
            onPress={() => selectJob(job)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
