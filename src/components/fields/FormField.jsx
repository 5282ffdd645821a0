import { useController } from "react-hook-form";
import { TextField } from "./TextField";

/** A TextField for the value `name` of `form`. The return key focuses the field `nextName`, or calls `onSubmit`. */
export function FormField({ form, name, nextName, onSubmit, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const returnKeyProps = nextName
    ? { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => form.setFocus(nextName) }
    : { returnKeyType: "done", onSubmitEditing: () => onSubmit?.() };

  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      // Passing through an untouched field is not an error. Submitting still validates it.
      onBlur={fieldState.isDirty ? onBlur : undefined}
      {...(props.type !== "multiline" && returnKeyProps)}
      {...props}
    />
  );
}
