import Chip from "./Chip";

export default function ResultChip({ isMet }) {
  return isMet ? (
    <Chip label="Met" tone="success" icon="checkmark-circle" />
  ) : (
    <Chip label="Not met" tone="warning" icon="close-circle" />
  );
}
