import { z } from 'zod';
import FormSheet from '../../../components/forms/FormSheet';
import FormTextField from '../../../components/forms/FormTextField';
import { parseCoordinateInput } from '../../../domain/coordinateInput';
import { formatCoordinate } from '../../../domain/geography';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const SCHEMA = z.object({
  text: z
    .string()
    .refine(parseCoordinateInput, 'Enter the latitude, then the longitude, like 51.4672, -2.5931.'),
});

/** Places the pin by its coordinates, in a build without a map. */
export default function CoordinateSheet({ coordinate, onSelect, onClose }) {
  const form = useSchemaForm({
    schema: SCHEMA,
    defaultValues: { text: coordinate ? formatCoordinate(coordinate) : '' },
    onSubmit: ({ text }) => {
      onClose();
      onSelect(parseCoordinateInput(text));
    },
  });
  return (
    <FormSheet form={form} title="Pin by coordinates" submitLabel="Use this spot" onClose={onClose}>
      <FormTextField
        form={form}
        name="text"
        label="Latitude and longitude"
        placeholder="51.4672, -2.5931"
        hint="In a maps app, press and hold the site, then copy its coordinates."
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
