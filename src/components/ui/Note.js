import Text from "./Text";

/** Quiet explanatory text. */
export default function Note(props) {
  return <Text variant="secondary" color="textSecondary" {...props} />;
}
