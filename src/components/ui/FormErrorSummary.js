import ErrorText from "./ErrorText";
import Text from "./Text";

/** Sits by the submit button, and holds the error that belongs to no one field. */
export default function FormErrorSummary({ errors }) {
  if (errors.form) return <ErrorText message={errors.form} />;
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="secondary" color="danger" isCentered isCompact>
      Check the marked field above.
    </Text>
  );
}
