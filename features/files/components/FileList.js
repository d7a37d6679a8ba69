import { useMemo, useState } from 'react';
import Button from '../../../components/Button';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ProjectSubscreen from '../../../components/ProjectSubscreen';
import MenuSheet from '../../../components/sheets/MenuSheet';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useBusyCommand } from '../../../hooks/useBusyCommand';
import { useProjectAccess } from '../../../hooks/useProjectAccess';
import { useRecords } from '../../../hooks/useRecords';
import { useRecordSheet } from '../../../hooks/useRecordSheet';
import { sortItems } from '../../../utils/collections';
import { pickAndAddFiles, shareFile } from '../services/fileCommands';
import FileRow from './FileRow';
import RenameFileSheet from './RenameFileSheet';

export default function FileList({ project }) {
  const { canManage } = useProjectAccess(project);
  const records = useRecords('files', project.id);
  const files = useMemo(() => sortItems(records, (file) => -file.createdAt), [records]);
  const [addFiles, isAdding] = useBusyCommand(pickAndAddFiles);
  const [share, isSharing] = useBusyCommand(shareFile);
  const deleteWithUndo = useDeleteWithUndo();
  const [sharedFileId, setSharedFileId] = useState(null);
  const menu = useRecordSheet(files);
  const renameSheet = useRecordSheet(files);

  function openFile(file) {
    if (!isSharing) setSharedFileId(file.id);
    share(file);
  }

  const listActions = (file) => [
    { label: 'Open or share', icon: 'share-outline', onPress: () => openFile(file) },
    { label: 'Rename', icon: 'create-outline', onPress: () => renameSheet.openRecord(file) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteWithUndo('files', file, file.name),
    },
  ];

  return (
    <ProjectSubscreen
      project={project}
      title="Files"
      footer={
        canManage && (
          <Button
            label="Add files"
            icon="add"
            isBusy={isAdding}
            onPress={() => addFiles(project)}
          />
        )
      }
    >
      <CardList
        items={files}
        renderRow={(file) => (
          <FileRow
            file={file}
            isOpening={isSharing && file.id === sharedFileId}
            onOpen={openFile}
            onShowOptions={canManage && menu.openRecord}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="folder-open-outline"
            title="No files"
            message={
              canManage
                ? 'Keep drawings and certificates with the project, up to 100 MB each.'
                : 'Drawings and certificates for this project appear here.'
            }
          />
        }
      />
      {canManage && menu.isOpen && (
        <MenuSheet
          title={menu.record.name}
          actions={listActions(menu.record)}
          onClose={menu.close}
        />
      )}
      {canManage && renameSheet.isOpen && (
        <RenameFileSheet file={renameSheet.record} onClose={renameSheet.close} />
      )}
    </ProjectSubscreen>
  );
}
