import { StyleSheet } from "react-native";

import FormTextField from "./FormTextField";
import Section from "./Section";
import Stack from "./Stack";

/** Two short `{ name, label }` fields of a form side by side, with their error at full width. */
export default function FormFieldPair({ form, fields, ...inputProps }) {
  const { errors } = form;
  return (
    <Section error={fields.map(({ name }) => errors[name]).find(Boolean)}>
      <Stack isRow gap={10} style={styles.row}>
        {fields.map(({ name, ...fieldProps }) => (
          <FormTextField
            key={name}
            form={form}
            name={name}
            error={null}
            isInvalid={name in errors}
            style={styles.field}
            {...inputProps}
            {...fieldProps}
          />
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  field: { flex: 1 },
});
