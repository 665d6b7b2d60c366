import { addMonths } from "../../domain/dates";
import { parseNumber } from "../../domain/fieldValues";
import { formatMonthName } from "../../utils/formatDate";
import FormFieldPair from "../ui/FormFieldPair";
import ListCard from "../ui/ListCard";
import OptionRow from "../ui/OptionRow";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";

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

const WEEK_FIELDS = [
  { name: "bestWeekCount", label: "Best weeks" },
  { name: "weekCount", label: "Of the last" },
];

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
        <FormFieldPair form={form} fields={WEEK_FIELDS} inputMode="numeric" />
      )}
    </Section>
  );
}
