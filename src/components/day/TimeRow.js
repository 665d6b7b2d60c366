import { useDevice } from "../../store/useAppStore";
import Button from "../ui/Button";
import ListRow from "../ui/ListRow";

/** With a null `value` the row offers "Set time", which starts the picker at `suggestedValue`. */
export default function TimeRow({ icon, title, label, value, suggestedValue, onChange }) {
  const { DateTimeField } = useDevice();
  const control = value ? (
    <DateTimeField label={label} value={value} onChange={onChange} />
  ) : (
    <Button
      isSmall
      variant="tonal"
      label="Set time"
      aria-label={`Set ${label.toLowerCase()}`}
      onPress={() => onChange(suggestedValue)}
    />
  );
  return <ListRow icon={icon} title={title} trailing={control} />;
}
