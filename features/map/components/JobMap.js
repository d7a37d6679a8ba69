import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import CardList from '../../../components/CardList';
import SearchField from '../../../components/forms/SearchField';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import SettingsButton from '../../../components/SettingsButton';
import { selectCanActivateProject } from '../../../domain/plans';
import { useIsOwner, useStableSelector } from '../../../hooks/useRecords';
import UpgradeSheet from '../../plans/components/UpgradeSheet';
import { searchJobs, selectJobs } from '../services/jobSelectors';
import JobCard from './JobCard';
import JobRow from './JobRow';

export default function JobMap() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const state = useStableSelector((currentState) => currentState);
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const [isUpgrading, setIsUpgrading] = useState(false);
  const jobs = searchJobs(selectJobs(state), query);
  const selectedJob = jobs.find((job) => job.id === selectedId);
  const addProject = () =>
    selectCanActivateProject(state) ? navigation.navigate('ProjectForm') : setIsUpgrading(true);
  return (
    <Screen>
      <SearchField
        placeholder="Search jobs, clients, addresses"
        value={query}
        onChangeText={setQuery}
        onFocus={() => setSelectedId(null)}
      />
      <SettingsButton />
      {isOwner && <IconButton icon="add" label="New project" onPress={addProject} />}
      {selectedJob ? (
        <JobCard job={selectedJob} />
      ) : (
        <CardList
          items={jobs}
          renderRow={(job) => <JobRow job={job} onPress={() => setSelectedId(job.id)} />}
        />
      )}
      {isUpgrading && <UpgradeSheet reason="projects" onClose={() => setIsUpgrading(false)} />}
    </Screen>
  );
}
