import { StyleSheet, View } from "react-native";

import HistoryTotals from "../components/history/HistoryTotals";
import MonthResultRow from "../components/history/MonthResultRow";
import QuarterResultRow from "../components/history/QuarterResultRow";
import MessageCard from "../components/ui/MessageCard";
import ScreenBackground from "../components/ui/ScreenBackground";
import ScreenTitle from "../components/ui/ScreenTitle";
import Stack from "../components/ui/Stack";
import VirtualizedListCard from "../components/ui/VirtualizedListCard";
import { useAppStore, useToday } from "../store/useAppStore";
import { useQuery } from "../store/useQuery";
import { formatMonthAndYear, formatMonthName } from "../utils/formatDate";

export default function HistoryTab({ navigation }) {
  const history = useQuery("getHistory");
  const today = useToday();
  const setMonthView = useAppStore((state) => state.setMonthView);

  function showMonth(month) {
    setMonthView({ month, selectedDates: null });
    navigation.navigate("Month");
  }

  return (
    <ScreenBackground>
      <VirtualizedListCard
        items={history.months}
        getKey={(snapshot) => snapshot.month}
        header={
          <Stack>
            <ScreenTitle
              overline={`Since ${formatMonthAndYear(history.firstMonth)}`}
              title="History"
            />
            {history.months.length > 0 && <HistoryTotals history={history} />}
          </Stack>
        }
        empty={
          <View style={styles.empty}>
            <MessageCard
              icon="stats-chart-outline"
              title="No months tracked yet."
              message={`${formatMonthName(today)} will appear here once it ends.`}
            />
          </View>
        }
        renderRow={(snapshot) => (
          <>
            {snapshot.quarter && <QuarterResultRow quarter={snapshot.quarter} />}
            <MonthResultRow snapshot={snapshot} onPress={() => showMonth(snapshot.month)} />
          </>
        )}
      />
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: "center", paddingBottom: 100 },
});
