import { Chips } from '../ui';
import { FieldFrame, useFormField } from './FieldFrame';

/** For a few `{value, label}` options, all in sight. */
export function ChoiceField({ name, options, ...frame }) {
  const { value, error, setValue } = useFormField(name);
  return (
    <FieldFrame {...frame} error={error}>
      <Chips label={frame.label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
