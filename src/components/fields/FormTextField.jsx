import { useController } from 'react-hook-form';

import TextField from './TextField.jsx';

/** A TextField bound to react-hook-form. The messages in `rules` are shown as they are. */
export default function FormTextField({ control, name, rules, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
