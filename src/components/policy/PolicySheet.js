import { useAppStore, useServices } from "../../store/useAppStore";
import useForm from "../../store/useForm";
import { formatMonthName } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import FormSheet from "../ui/FormSheet";
import FormTextField from "../ui/FormTextField";
import ListCard from "../ui/ListCard";
import LiveText from "../ui/LiveText";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";
import SwitchRow from "../ui/SwitchRow";
import EvaluationFields from "./EvaluationFields";
import PolicyFields from "./PolicyFields";
import WeekdayPicker from "./WeekdayPicker";
import { createPolicyFormValues, previewFormPolicy, toPolicyInput } from "./policyFormValues";

const ROUNDING_OPTIONS = [
  { value: "up", label: "Up" },
  { value: "nearest", label: "Nearest" },
  { value: "down", label: "Down" },
];

function describeTargetChange({ month, target }, preview) {
  const subject = `${formatMonthName(month)}’s target`;
  if (!preview) return `${subject} is currently ${formatCount(target, "day")}`;
  if (preview.target === target) return `${subject} stays at ${formatCount(target, "day")}`;
  return `${subject} goes from ${target} to ${formatCount(preview.target, "day")}`;
}

export default function PolicySheet({ onClose }) {
  const services = useServices();
  const summary = useAppStore((state) => state.todayOverview.summary);
  const form = useForm(() => createPolicyFormValues(summary.policy));
  const { values, errors, setFields } = form;

  return (
    <FormSheet
      title="Policy"
      subtitle="Changes apply from this month on."
      form={form}
      onSave={() => services.savePolicy(toPolicyInput(values))}
      summary={
        <LiveText variant="bannerTitle" color="accent" isCentered isCompact>
          {describeTargetChange(summary, previewFormPolicy(services, values))}
        </LiveText>
      }
      onClose={onClose}
    >
      <PolicyFields form={form} />
      {values.type === "per_month" && (
        <ListCard>
          <SwitchRow
            title="Lower it for leave"
            subtitle="Holidays and PTO lower the target in proportion."
            value={values.prorateForLeave}
            onChange={(prorateForLeave) => setFields({ prorateForLeave })}
          />
        </ListCard>
      )}
      <Section label="Round the target">
        <SegmentedControl
          label="Rounding"
          options={ROUNDING_OPTIONS}
          value={values.rounding}
          onChange={(rounding) => setFields({ rounding })}
        />
      </Section>
      <FormTextField
        form={form}
        name="minMinutes"
        label="Minutes for a day to count"
        inputMode="numeric"
      />
      <EvaluationFields form={form} />
      <Section
        label="Required days"
        error={errors.requiredWeekdays}
        note="Optional. Fixed team days are marked in Today and Month; holidays and PTO excuse them."
      >
        <WeekdayPicker
          label="Required day"
          value={values.requiredWeekdays}
          onChange={(requiredWeekdays) => setFields({ requiredWeekdays })}
        />
      </Section>
    </FormSheet>
  );
}
