import { useState } from "react";

import { addMonths, getMonth, getMonthEnd, getMonthStart, listDates } from "../../domain/dates";
import { useToday } from "../../store/useAppStore";
import { formatFullDate, formatMonthAndYear } from "../../utils/formatDate";
import Card from "../ui/Card";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";
import StepButtons from "../ui/StepButtons";
import CalendarGrid from "./CalendarGrid";
import RangeDayCell from "./RangeDayCell";

function getRangePosition(date, { startDate, endDate }) {
  if (date === startDate || date === endDate) return "boundary";
  return startDate && date > startDate && date < endDate ? "inside" : "outside";
}

/** Edits `startDate` and `endDate` of a form. One tap picks a single date; a second ends a range. */
export default function DateRangeField({ form }) {
  const { startDate, endDate } = form.values;
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const [activeField, setActiveField] = useState("startDate");
  const stepMonth = (step) => setMonth(addMonths(month, step));

  function pickDate(date) {
    if (activeField === "endDate" && startDate) {
      form.setFields({ endDate: date });
      return;
    }
    const keepsEndDate = endDate !== startDate && endDate >= date;
    form.setFields({ startDate: date, endDate: keepsEndDate ? endDate : date });
    setActiveField("endDate");
  }

  const markings = Object.fromEntries(
    listDates(getMonthStart(month), getMonthEnd(month)).map((date) => [
      date,
      { position: getRangePosition(date, form.values) },
    ]),
  );
  const options = [
    {
      value: "startDate",
      label: `First day\n${startDate ? formatFullDate(startDate) : "Tap a date"}`,
    },
    { value: "endDate", label: `Last day\n${endDate ? formatFullDate(endDate) : "Optional"}` },
  ];

  return (
    <>
      <Section label="Dates" error={form.errors.startDate ?? form.errors.endDate}>
        <SegmentedControl
          label="Date to choose"
          options={options}
          value={activeField}
          onChange={setActiveField}
        />
      </Section>
      <Card
        title={formatMonthAndYear(month)}
        trailing={<StepButtons unit="month" onStep={stepMonth} />}
      >
        <CalendarGrid
          month={month}
          markings={markings}
          dayComponent={RangeDayCell}
          onDatePress={pickDate}
          onStep={stepMonth}
        />
      </Card>
    </>
  );
}
