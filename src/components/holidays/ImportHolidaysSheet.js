import { ValidationError } from "../../domain/ValidationError";
import { toggleItem } from "../../domain/collections";
import { useServices } from "../../store/useAppStore";
import useForm from "../../store/useForm";
import { formatFullDate } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import Banner from "../ui/Banner";
import ChoiceRow from "../ui/ChoiceRow";
import FormSheet from "../ui/FormSheet";
import VirtualizedListCard from "../ui/VirtualizedListCard";

const getEntryKey = ({ date, name }) => `${date} ${name}`;

/** `calendar` is the result of pickHolidayCalendar. Nothing is stored until the user adds it. */
export default function ImportHolidaysSheet({ calendar: { fileName, entries }, onClose }) {
  const services = useServices();
  const form = useForm({ excludedKeys: [] });
  const excludedKeys = new Set(form.values.excludedKeys);
  const tickedEntries = entries.filter((entry) => !excludedKeys.has(getEntryKey(entry)));
  const setExcludedKeys = (keys) => form.setFields({ excludedKeys: keys });
  const toggleAllAction =
    excludedKeys.size === 0
      ? { label: "Untick all", onPress: () => setExcludedKeys(entries.map(getEntryKey)) }
      : { label: "Tick all", onPress: () => setExcludedKeys([]) };

  function importEntries() {
    if (tickedEntries.length === 0)
      throw new ValidationError("form", "Tick at least one day to add.");
    services.importHolidays(tickedEntries);
  }

  return (
    <FormSheet
      title="Import holidays"
      subtitle={fileName}
      form={form}
      onSave={importEntries}
      saveLabel={`Add ${formatCount(tickedEntries.length, "holiday")}`}
      onClose={onClose}
      renderList={() => (
        <VirtualizedListCard
          items={entries}
          getKey={getEntryKey}
          header={
            <Banner
              tone="accent"
              icon="information-circle"
              title="Keep only real days off"
              message="Calendars often list days that people work."
              action={toggleAllAction}
            />
          }
          renderRow={(entry) => (
            <ChoiceRow
              role="checkbox"
              title={entry.name}
              subtitle={formatFullDate(entry.date)}
              isChecked={!excludedKeys.has(getEntryKey(entry))}
              onPress={() =>
                setExcludedKeys(toggleItem(form.values.excludedKeys, getEntryKey(entry)))
              }
            />
          )}
        />
      )}
    />
  );
}
