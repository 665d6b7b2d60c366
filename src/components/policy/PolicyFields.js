import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";
import PolicyValueStepper from "./PolicyValueStepper";
import WeekdayPicker from "./WeekdayPicker";

const TYPE_OPTIONS = [
  { value: "per_week", label: "Days a week" },
  { value: "per_month", label: "Days a month" },
  { value: "percent", label: "Percentage" },
];

const TYPICAL_VALUES = { per_week: "3", per_month: "12", percent: "50" };

/** The fields that onboarding and the policy editor share. */
export default function PolicyFields({ form }) {
  const { values, errors, setFields } = form;
  return (
    <>
      <SegmentedControl
        label="Policy type"
        options={TYPE_OPTIONS}
        value={values.type}
        onChange={(type) => setFields({ type, value: TYPICAL_VALUES[type] })}
      />
      <Section
        error={errors.value}
        note={errors.value ? null : "Tap the number to type one, such as 2.5."}
      >
        <PolicyValueStepper
          type={values.type}
          text={values.value}
          workdayCount={values.workdays.length}
          hasError={Boolean(errors.value)}
          onChange={(value) => setFields({ value })}
        />
      </Section>
      <Section label="Your workweek" error={errors.workdays}>
        <WeekdayPicker
          label="Workday"
          value={values.workdays}
          onChange={(workdays) => setFields({ workdays })}
        />
      </Section>
    </>
  );
}
