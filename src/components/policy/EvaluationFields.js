import { StyleSheet } from "react-native";

import { addMonths } from "../../domain/dates";
import { parseNumber } from "../../domain/fieldValues";
import { formatMonthName } from "../../utils/formatDate";
import FormTextField from "../ui/FormTextField";
import ListCard from "../ui/ListCard";
import OptionRow from "../ui/OptionRow";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";
import Stack from "../ui/Stack";

const QUESTION = "How does your employer check?";

const PERIOD_OPTIONS = [
  { value: "month", label: "Monthly" },
  { value: "quarter", label: "Quarterly" },
  { value: "rolling", label: "Rolling weeks" },
];

const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatMonthName(addMonths("2001-01", index)),
}));

function explainPeriod({ periodType, weekCount, bestWeekCount }) {
  if (periodType === "month") return null;
  if (periodType === "quarter") return "The three months’ targets are added up and rounded once.";
  return parseNumber(weekCount) === parseNumber(bestWeekCount)
    ? "Every week counts, so holidays and PTO lower the target."
    : "The dropped weeks are your allowance for leave, so holidays and PTO don’t lower this target.";
}

export default function EvaluationFields({ form }) {
  const { values, errors, setFields } = form;
  return (
    <Section label={QUESTION} error={errors.evaluationPeriod} note={explainPeriod(values)}>
      <SegmentedControl
        label={QUESTION}
        options={PERIOD_OPTIONS}
        value={values.periodType}
        onChange={(periodType) => setFields({ periodType })}
      />
      {values.periodType === "quarter" && (
        <ListCard>
          <OptionRow
            icon="calendar"
            title="Year starts in"
            options={MONTH_OPTIONS}
            value={values.startMonth}
            onChange={(startMonth) => setFields({ startMonth })}
          />
        </ListCard>
      )}
      {values.periodType === "rolling" && (
        <Stack isRow gap={10} style={styles.row}>
          <FormTextField
            form={form}
            name="bestWeekCount"
            label="Best weeks"
            inputMode="numeric"
            style={styles.field}
          />
          <FormTextField
            form={form}
            name="weekCount"
            label="Of the last"
            inputMode="numeric"
            style={styles.field}
          />
        </Stack>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", marginTop: 4 },
  field: { flex: 1 },
});
