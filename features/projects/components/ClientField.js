import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import SelectField from '../../../components/forms/SelectField';
import PickerSheet from '../../../components/sheets/PickerSheet';
import { useRecords } from '../../../hooks/useRecords';
import { pickFields, sortItems } from '../../../utils/collections';
import { normalizeText } from '../../../utils/text';
import NewClientSheet from './NewClientSheet';

function ClientPicker({ clients, selectedId, onSelect, onCreate, onClose }) {
  const options = useMemo(
    () =>
      sortItems(clients, ({ name }) => normalizeText(name)).map((client) => ({
        id: client.id,
        label: client.name,
        subtitle: client.phone || client.email,
        leading: <Avatar name={client.name} />,
        client,
      })),
    [clients],
  );
  return (
    <PickerSheet
      title="Client"
      options={options}
      selectedIds={[selectedId]}
      onSelect={(option) => onSelect(option.client)}
      onClose={onClose}
    >
      <Button label="New client" icon="person-add-outline" variant="secondary" onPress={onCreate} />
    </PickerSheet>
  );
}

/** The form's `client`: one from the directory, or a new one. */
export default function ClientField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'client' });
  const participants = useRecords('participants');
  const clients = useMemo(
    () => participants.filter(({ kind }) => kind === 'client'),
    [participants],
  );
  const [sheet, setSheet] = useState(null);
  const client = field.value;
  const draft = client && !client.id ? client : null;
  const hasClients = clients.length > 0;

  function selectClient(selectedClient) {
    setSheet(null);
    field.onChange(pickFields(selectedClient, ['id', 'name', 'phone', 'email']));
  }

  return (
    <>
      <SelectField
        label="Client"
        text={client?.name}
        placeholder={hasClients ? 'Choose or add' : 'Add a client'}
        icon={hasClients ? 'chevron-down' : 'person-add-outline'}
        hint={draft && 'New client, saved with this project.'}
        error={fieldState.error?.message}
        onPress={() => setSheet(hasClients ? 'picker' : 'newClient')}
      />
      {sheet === 'picker' && (
        <ClientPicker
          clients={clients}
          selectedId={client?.id}
          onSelect={selectClient}
          onCreate={() => setSheet('newClient')}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'newClient' && (
        <NewClientSheet
          draft={draft}
          clients={clients}
          onSelect={selectClient}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
