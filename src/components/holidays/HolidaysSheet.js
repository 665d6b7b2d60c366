import { useState } from "react";

import { useAppStore, useServices } from "../../store/useAppStore";
import { formatDateRange } from "../../utils/formatDate";
import Button from "../ui/Button";
import ActionRow from "../ui/ActionRow";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";
import AddHolidaySheet from "./AddHolidaySheet";
import DaysOffByYear from "./DaysOffByYear";
import ImportHolidaysSheet from "./ImportHolidaysSheet";
import PublicHolidaysSheet from "./PublicHolidaysSheet";

const IMPORT_FAILURE = {
  title: "Can’t import this file",
  message: "The file couldn’t be opened. Try again.",
};

function describeHoliday({ name, startDate, endDate }) {
  return { title: name, subtitle: formatDateRange(startDate, endDate) };
}

function describeSelection(services, selection) {
  const country =
    selection && services.listHolidayCountries().find(({ code }) => code === selection.countryCode);
  if (!country) return "Choose your country";
  const region = country.regions.find(({ code }) => code === selection.regionCode);
  return region ? `${region.name}, ${country.name}` : country.name;
}

export default function HolidaysSheet({ onClose }) {
  const services = useServices();
  const selection = useAppStore((state) => state.settings.publicHolidays);
  const [openSheet, setOpenSheet] = useState(null);
  const [calendar, setCalendar] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Sheet
      title="Holidays"
      subtitle="Days your company doesn’t work."
      onClose={onClose}
      renderFooter={() => (
        <Button icon="add" label="Add holiday" onPress={() => setOpenSheet("add")} />
      )}
    >
      <ListCard>
        <ListRow
          icon="earth"
          title="Public holidays"
          subtitle={describeSelection(services, selection)}
          onPress={() => setOpenSheet("public")}
        />
        <ActionRow
          icon="document-text"
          title="Import a calendar"
          subtitle="An .ics file from your company"
          action={async () => setCalendar(await services.pickHolidayCalendar())}
          failure={IMPORT_FAILURE}
        />
      </ListCard>
      <DaysOffByYear
        queryName="listHolidays"
        noun="holidays"
        icon="flag"
        tone="holiday"
        emptyMessage="Choose your country above, or add your own."
        describeRange={describeHoliday}
        onRemove={({ ids }) => services.removeHolidays(ids)}
      />
      {openSheet === "add" && <AddHolidaySheet onClose={closeSheet} />}
      {openSheet === "public" && <PublicHolidaysSheet onClose={closeSheet} />}
      {calendar && <ImportHolidaysSheet calendar={calendar} onClose={() => setCalendar(null)} />}
    </Sheet>
  );
}
