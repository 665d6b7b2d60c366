import TextField from "./TextField";

/** A TextField bound to the field `name` of a useForm result. */
export default function FormTextField({ form, name, ...props }) {
  return (
    <TextField
      value={form.values[name]}
      error={form.errors[name]}
      onChangeText={(text) => form.setFields({ [name]: text })}
      {...props}
    />
  );
}
