import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import IconButton from '../../../components/IconButton';
import MenuSheet from '../../../components/sheets/MenuSheet';
import { createFormSchema } from '../../../domain/createFormSchema';
import { useDeleteWithUndo } from '../../../hooks/useDeleteWithUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useSession';
import { renameFloorplan } from '../services/floorplanCommands';

const NAME_SCHEMA = createFormSchema('floorplans', ['name']);

function RenameSheet({ floorplan, onClose }) {
  const workspace = useWorkspace();
  const form = useSchemaForm({
    schema: NAME_SCHEMA,
    defaultValues: { name: floorplan.name },
    onSubmit: async ({ name }) => {
      await renameFloorplan(workspace, floorplan, name);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Rename floorplan" onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label="Name"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

/** The header button that renames or deletes `floorplan`. */
export default function FloorplanMenu({ floorplan }) {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function deleteFloorplan() {
    navigation.goBack();
    deleteWithUndo('floorplans', floorplan, floorplan.name);
  }

  const actions = [
    { label: 'Rename', icon: 'create-outline', onPress: () => setOpenSheet('rename') },
    {
      label: 'Delete floorplan',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteFloorplan,
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Floorplan options"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={floorplan.name} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'rename' && <RenameSheet floorplan={floorplan} onClose={closeSheet} />}
    </>
  );
}
