import { useAppStore } from "../../store/useAppStore";
import { formatDayAndMonth } from "../../utils/formatDate";
import { formatPolicy } from "../../utils/formatPolicy";
import { formatCount } from "../../utils/formatText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";

export default function GoalSection({ overview: { policy, nextHoliday, ptoDayCount }, onOpen }) {
  const firstWeekday = useAppStore((state) => state.firstWeekday);
  return (
    <Section label="Your goal">
      <ListCard>
        <ListRow
          icon="speedometer"
          title="Policy"
          subtitle={formatPolicy(policy, firstWeekday)}
          onPress={() => onOpen("policy")}
        />
        <ListRow
          icon="flag"
          tone="holiday"
          title="Holidays"
          subtitle={
            nextHoliday
              ? `Next: ${nextHoliday.name}, ${formatDayAndMonth(nextHoliday.date)}`
              : "None coming up"
          }
          onPress={() => onOpen("holidays")}
        />
        <ListRow
          icon="sunny"
          tone="warning"
          title="Time off"
          subtitle={`${ptoDayCount === 0 ? "None" : formatCount(ptoDayCount, "day")} this month`}
          onPress={() => onOpen("timeOff")}
        />
      </ListCard>
    </Section>
  );
}
