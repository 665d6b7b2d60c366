import { StyleSheet } from "react-native";

import { listPlannableDays } from "../../domain/planning";
import useAction from "../../store/useAction";
import { useServices, useToday } from "../../store/useAppStore";
import { formatMonthName } from "../../utils/formatDate";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Stack from "../ui/Stack";
import PlanForecast from "./PlanForecast";

export default function PlanCard({ summary, forecast }) {
  const services = useServices();
  const { runAction, confirmAndRunAction } = useAction();
  const { month, days } = summary;
  const hasPlannableDay = listPlannableDays(days, useToday()).length > 0;
  const plannedCount = forecast.plannedDates.length;

  function clearPlan() {
    const dialog = {
      title: `Clear your plan for ${formatMonthName(month)}?`,
      message: "Days you have already attended still count.",
      confirmLabel: "Clear plan",
    };
    confirmAndRunAction(dialog, () => services.clearPlan(month));
  }

  return (
    <Card title="Will I make it?">
      <PlanForecast summary={summary} forecast={forecast} />
      <Stack isRow isWrapping gap={8}>
        {forecast.shortfall > 0 && hasPlannableDay && (
          <Button
            isSmall
            variant="tonal"
            icon="sparkles"
            label="Suggest days"
            onPress={() => runAction(() => services.planSuggestedDays(month))}
            style={styles.action}
          />
        )}
        {plannedCount > 0 && (
          <Button
            isSmall
            variant="tonal"
            label="Clear plan"
            onPress={clearPlan}
            style={styles.action}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
