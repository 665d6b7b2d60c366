import { StyleSheet } from "react-native";

import { formatMonthName, formatShortDate } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import ListRow from "../ui/ListRow";

function describeForecast(
  { month, policy, target, remainingRequired },
  { plannedDates, reachDate, shortfall },
) {
  const plannedText = `${formatCount(plannedDates.length, "day")} planned, ${remainingRequired} needed in ${formatMonthName(month)}`;
  // Beside a quarterly or rolling result, the target has to be named as the month's.
  const goal =
    policy.evaluationPeriod.type === "month" ? target : `${formatMonthName(month)}’s ${target}`;
  if (reachDate) {
    return {
      icon: "flag",
      tone: "success",
      title: `You’ll reach ${goal} on ${formatShortDate(reachDate)}`,
      subtitle: plannedText,
    };
  }
  if (plannedDates.length === 0) {
    return {
      icon: "calendar",
      title: "No days planned yet",
      subtitle: `Plan ${formatCount(shortfall, "day")} to see when you’ll reach ${goal}.`,
    };
  }
  return {
    icon: "trending-up",
    tone: "warning",
    title: `Your plan is ${formatCount(shortfall, "day")} short`,
    subtitle: plannedText,
  };
}

export default function PlanForecast({ summary, forecast }) {
  return <ListRow {...describeForecast(summary, forecast)} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
});
