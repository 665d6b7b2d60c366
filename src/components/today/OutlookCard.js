import { useQuery } from "../../store/useQuery";
import PlanForecast from "../month/PlanForecast";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Separator from "../ui/Separator";
import QuarterProgress from "./QuarterProgress";
import RollingProgress from "./RollingProgress";

/** The one card that a quarterly check, a rolling check or a plan adds to Today. */
export default function OutlookCard({ summary, forecast, onAddEarlierDays }) {
  const evaluation = useQuery("getEvaluationSummary");
  const { type } = evaluation.period;
  const hasPeriod = type !== "month";
  const hasPlan = forecast.plannedDates.length > 0 && !summary.met;
  if (!hasPeriod && !hasPlan) return null;

  return (
    <Card title={hasPeriod ? undefined : "Will I make it?"}>
      {type === "quarter" && <QuarterProgress evaluation={evaluation} />}
      {type === "rolling" && <RollingProgress evaluation={evaluation} />}
      {hasPeriod && evaluation.untrackedMonth && (
        <Button
          isSmall
          variant="tonal"
          icon="add"
          label="Add earlier days"
          aria-label="Add earlier days to this period"
          onPress={() => onAddEarlierDays(evaluation.untrackedMonth)}
        />
      )}
      {hasPeriod && hasPlan && <Separator />}
      {hasPlan && <PlanForecast summary={summary} forecast={forecast} />}
    </Card>
  );
}
