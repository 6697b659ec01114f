import { useController } from 'react-hook-form';

/** Binds a field component that takes value, onChange and error to a react-hook-form field. */
export function FormField({ component: Component, control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Component
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...props}
    />
  );
}
