import { formatMonthName } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import Banner from "../ui/Banner";

function describeShortfall({ remainingRequired, remainingAvailable }) {
  const verb = remainingAvailable === 1 ? "is" : "are";
  return `You need ${formatCount(remainingRequired, "more day")} and ${remainingAvailable || "none"} ${verb} left.`;
}

export default function UnreachableBanner({
  overview: { summary, hasEarlierDaysToAdd },
  onAddEarlierDays,
}) {
  // A quarter or a rolling window can be met although one month is not.
  const isCheckedMonthly = summary.policy.evaluationPeriod.type === "month";
  const action = {
    label: "Add days",
    description: "Add days from before you installed",
    onPress: onAddEarlierDays,
  };
  return (
    <Banner
      tone={isCheckedMonthly && !hasEarlierDaysToAdd ? "danger" : "neutral"}
      icon="alert-circle"
      title={
        isCheckedMonthly
          ? "Target no longer reachable"
          : `${formatMonthName(summary.month)}’s own target is no longer reachable`
      }
      message={describeShortfall(summary)}
      action={hasEarlierDaysToAdd && action}
    />
  );
}
