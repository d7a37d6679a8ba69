import { useController } from 'react-hook-form';
import SwitchRow from './SwitchRow';

export default function FormSwitchField({ form, name, ...props }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}
