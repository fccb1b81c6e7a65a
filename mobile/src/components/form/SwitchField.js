import { useController } from 'react-hook-form';
import { SwitchRow } from './SwitchRow';

/** A SwitchRow bound to the field `name` of `form`. */
export function SwitchField({ form, name, ...rowProps }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
