import { fireEvent, screen } from '@testing-library/react-native';
import { createFormSchema } from '../../domain/createFormSchema';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  createComponentWorkspace,
  renderWithWorkspace,
} from '../../tests/support/renderWithWorkspace';
import { fillField, pressControl } from '../../tests/support/userActions';
import FormNumberField from './FormNumberField';
import FormSheet from './FormSheet';

function QuantitySheet({ onSubmit, onClose }) {
  const form = useSchemaForm({
    schema: createFormSchema('materialItems', ['qty']),
    defaultValues: { qty: null },
    onSubmit,
  });
  return (
    <FormSheet form={form} title="Material" onClose={onClose}>
      <FormNumberField form={form} name="qty" label="Quantity" />
    </FormSheet>
  );
}

async function renderSheet() {
  const props = { onSubmit: jest.fn(), onClose: jest.fn() };
  await renderWithWorkspace(<QuantitySheet {...props} />, await createComponentWorkspace());
  return props;
}

test('submits a decimal comma as a number', async () => {
  const { onSubmit } = await renderSheet();
  await fillField('Quantity', '1,5');
  await pressControl('Save');
  expect(onSubmit.mock.calls[0][0]).toEqual({ qty: 1.5 });
});

test('shows the parsed value on blur', async () => {
  await renderSheet();
  await fillField('Quantity', '1.234,56');
  fireEvent(screen.getByLabelText('Quantity'), 'blur');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1,234.56');
});

test('shows an inline error for text that is not a number', async () => {
  await renderSheet();
  await fillField('Quantity', '12abc');
  await pressControl('Save');
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

test('asks before a changed form closes', async () => {
  const { onClose } = await renderSheet();
  await fillField('Quantity', '2');
  await pressControl('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
