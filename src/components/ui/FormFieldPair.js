import { StyleSheet } from "react-native";

import Section from "./Section";
import Stack from "./Stack";
import TextField from "./TextField";

/** Two short `{ name, label }` fields of a form side by side, with their error at full width. */
export default function FormFieldPair({ form, fields, ...inputProps }) {
  const { values, errors, setFields } = form;
  return (
    <Section error={fields.map(({ name }) => errors[name]).find(Boolean)}>
      <Stack isRow gap={10} style={styles.row}>
        {fields.map(({ name, ...fieldProps }) => (
          <TextField
            key={name}
            value={values[name]}
            isInvalid={name in errors}
            onChangeText={(text) => setFields({ [name]: text })}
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
