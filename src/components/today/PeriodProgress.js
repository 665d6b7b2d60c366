import { useQuery } from "../../store/useQuery";
import Button from "../ui/Button";
import QuarterProgress from "./QuarterProgress";
import RollingProgress from "./RollingProgress";

export default function PeriodProgress({ onAddEarlierDays }) {
  const evaluation = useQuery("getEvaluationSummary");
  const Progress = evaluation.period.type === "quarter" ? QuarterProgress : RollingProgress;
  return (
    <>
      <Progress evaluation={evaluation} />
      {evaluation.untrackedMonth && (
        <Button
          isSmall
          variant="tonal"
          icon="add"
          label="Add earlier days"
          aria-label="Add earlier days to this period"
          onPress={() => onAddEarlierDays(evaluation.untrackedMonth)}
        />
      )}
    </>
  );
}
