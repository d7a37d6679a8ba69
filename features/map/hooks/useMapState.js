import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { selectRecord } from '../../../domain/records/selectors';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useStableSelector } from '../../../hooks/useRecords';
import { selectJob } from '../services/jobSelectors';
import { useHasChanged } from './useHasChanged';
import { useJobSearch } from './useJobSearch';

const DEFAULT_CRITERIA = { query: '', filter: 'all' };

/** What the user has searched for, selected and expanded. Android's Back undoes these in turn. */
export function useMapState({ hasMap, order, position }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [isListExpanded, setIsListExpanded] = useState(false);
  const search = useJobSearch({ ...criteria, order, position });

  // The selection is a route parameter, so that the project form can return to the new job.
  const selectedId = useRoute().params?.projectId;
  const selectedJob = useStableSelector((state) => {
    const project = selectRecord(state, 'projects', selectedId);
    return project && selectJob(state, project);
  });

  // The search that found a deleted job would otherwise stay, with no match.
  const isSelectionDeleted = Boolean(selectedId) && !selectedJob;
  if (useHasChanged(isSelectionDeleted) && isSelectionDeleted) setCriteria(DEFAULT_CRITERIA);

  function clearSelection() {
    if (selectedId) navigation.setParams({ projectId: undefined });
  }

  function changeCriteria(fields) {
    clearSelection();
    setCriteria({ ...criteria, ...fields });
  }

  function collapseList() {
    Keyboard.dismiss();
    setIsListExpanded(false);
  }

  function goBack() {
    if (selectedJob) clearSelection();
    else if (isListExpanded) collapseList();
    else setCriteria(DEFAULT_CRITERIA);
  }
  useAndroidBack(
    goBack,
    isFocused && (Boolean(selectedJob) || isListExpanded || search.isNarrowed),
  );

  return {
    search,
    selectedJob,
    isListExpanded,
    expandList: () => setIsListExpanded(true),
    collapseList,
    clearSelection,
    // A search covers every stage, whichever chip was chosen before it.
    setQuery: (query) => changeCriteria({ query, filter: 'all' }),
    setFilter: (filter) => changeCriteria({ filter }),
    clearSearch: () => changeCriteria(DEFAULT_CRITERIA),
    startSearch() {
      clearSelection();
      setIsListExpanded(hasMap && search.hasJobs);
    },
    showJob({ id }) {
      collapseList();
      navigation.setParams({ projectId: id });
    },
  };
}
