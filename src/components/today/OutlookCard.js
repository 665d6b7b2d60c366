import PlanForecast from "../month/PlanForecast";
import Card from "../ui/Card";
import Separator from "../ui/Separator";
import PeriodProgress from "./PeriodProgress";

/** The one card that a quarterly check, a rolling check or a plan adds to Today. */
export default function OutlookCard({ summary, forecast, onAddEarlierDays }) {
  const hasPeriod = summary.policy.evaluationPeriod.type !== "month";
  const hasPlan = forecast.plannedDates.length > 0 && !summary.met;
  if (!hasPeriod && !hasPlan) return null;

  return (
    <Card title={hasPeriod ? undefined : "Will I make it?"}>
      {hasPeriod && <PeriodProgress onAddEarlierDays={onAddEarlierDays} />}
      {hasPeriod && hasPlan && <Separator />}
      {hasPlan && <PlanForecast summary={summary} forecast={forecast} />}
    </Card>
  );
}
