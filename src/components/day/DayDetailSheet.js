import { isRemainingDay } from "../../domain/days";
import useAction from "../../store/useAction";
import { useServices, useToday } from "../../store/useAppStore";
import { useLiveQuery } from "../../store/useQuery";
import { formatLongDate } from "../../utils/formatDate";
import { DAY_TYPE_LABELS } from "../../utils/formatText";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";
import Sheet from "../ui/Sheet";
import SwitchRow from "../ui/SwitchRow";
import CountBanner from "./CountBanner";
import VisitSection from "./VisitSection";

const DAY_TYPE_OPTIONS = [
  { value: "working", label: "Working" },
  { value: "holiday", label: "Holiday" },
  { value: "pto", label: "PTO" },
  { value: "nonworking", label: "Non-working" },
];

const COUNT_OPTIONS = [
  { value: null, label: "Automatic" },
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export default function DayDetailSheet({ date, onClose }) {
  const services = useServices();
  const today = useToday();
  const { runAction } = useAction();
  const { day, visits } = useLiveQuery("getDayDetail", date);
  const saveOverride = (changes) => runAction(() => services.saveDayOverride({ date, ...changes }));
  const subtitle = [
    DAY_TYPE_LABELS[day.type],
    day.holidayName,
    day.isRequired && "Required in the office",
  ]
    .filter(Boolean)
    .join(" · ");
  const isPlannable = isRemainingDay(day, today);

  return (
    <Sheet title={formatLongDate(date)} subtitle={subtitle} onClose={onClose}>
      <CountBanner day={day} hasVisits={visits.length > 0} />
      {(date <= today || visits.length > 0) && <VisitSection date={date} visits={visits} />}
      {isPlannable && (
        <ListCard>
          <SwitchRow
            icon="business-outline"
            title="Plan to go in"
            value={day.planned}
            onChange={(planned) => saveOverride({ planned })}
          />
        </ListCard>
      )}
      <Section label="Day type">
        <SegmentedControl
          label="Day type"
          options={DAY_TYPE_OPTIONS}
          value={day.type}
          onChange={(type) => saveOverride({ type: type === day.defaultType ? null : type })}
        />
      </Section>
      {date <= today && (
        <Section label="Count as office day">
          <SegmentedControl
            label="Count as office day"
            options={COUNT_OPTIONS}
            value={day.forceCounted}
            onChange={(forceCounted) => saveOverride({ forceCounted })}
          />
        </Section>
      )}
    </Sheet>
  );
}
