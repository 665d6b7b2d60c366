import { useState } from "react";

import DayDetailSheet from "../components/day/DayDetailSheet";
import VisitSheet from "../components/day/VisitSheet";
import PublicHolidaysSheet from "../components/holidays/PublicHolidaysSheet";
import AutoDetectionSheet from "../components/settings/AutoDetectionSheet";
import OfferCard from "../components/today/OfferCard";
import OutlookCard from "../components/today/OutlookCard";
import PresenceCard from "../components/today/PresenceCard";
import ProgressHero from "../components/today/ProgressHero";
import TargetSheet from "../components/today/TargetSheet";
import TodayBanners from "../components/today/TodayBanners";
import WeekCard from "../components/today/WeekCard";
import ScreenBackground from "../components/ui/ScreenBackground";
import ScreenTitle from "../components/ui/ScreenTitle";
import ScrollContent from "../components/ui/ScrollContent";
import { useAppStore, useServices } from "../store/useAppStore";
import { formatLongDate, formatMonthName } from "../utils/formatDate";

const DELETE_VISIT_DIALOG = {
  title: "Delete this visit?",
  message: "Its time will no longer count.",
};

export default function TodayTab({ navigation }) {
  const services = useServices();
  const overview = useAppStore((state) => state.todayOverview);
  const hasPublicHolidays = useAppStore((state) => state.settings.publicHolidays !== null);
  const setMonthView = useAppStore((state) => state.setMonthView);
  const [sheet, setSheet] = useState(null);
  const { summary, day, week, forecast, openVisit, lastVisit, flaggedVisit } = overview;
  const showDay = (date) => setSheet({ name: "day", date });
  const closeSheet = () => setSheet(null);

  function addEarlierDays(month) {
    setMonthView({ month, selectedDates: [] });
    navigation.navigate("Month");
  }

  return (
    <ScreenBackground>
      <ScrollContent>
        <ScreenTitle overline={formatLongDate(day.date)} title="Today" />
        <TodayBanners
          overview={overview}
          onReview={() => setSheet({ name: "review", visit: flaggedVisit })}
          onAddEarlierDays={() => addEarlierDays(summary.month)}
          onFixDetection={() => setSheet({ name: "detection" })}
        />
        <ProgressHero summary={summary} onExplain={() => setSheet({ name: "target" })} />
        <PresenceCard
          date={day.date}
          openVisit={openVisit}
          lastVisit={lastVisit}
          onShowDay={showDay}
        />
        {overview.hasEarlierDaysToAdd && (
          <OfferCard
            preferenceKey="earlierDaysOffer"
            icon="calendar"
            title={`Been in already in ${formatMonthName(summary.month)}?`}
            message="Days before you installed count too."
            actionLabel="Add earlier days"
            onAccept={() => addEarlierDays(summary.month)}
          />
        )}
        <WeekCard week={week} onShowDay={showDay} />
        <OutlookCard summary={summary} forecast={forecast} onAddEarlierDays={addEarlierDays} />
        {!hasPublicHolidays && (
          <OfferCard
            preferenceKey="holidayOffer"
            icon="flag"
            tone="holiday"
            title="Public holidays, without typing"
            message="Choose your country and your target allows for them."
            actionLabel="Add public holidays"
            onAccept={() => setSheet({ name: "holidays" })}
          />
        )}
      </ScrollContent>
      {sheet?.name === "day" && <DayDetailSheet date={sheet.date} onClose={closeSheet} />}
      {sheet?.name === "target" && <TargetSheet summary={summary} onClose={closeSheet} />}
      {sheet?.name === "detection" && <AutoDetectionSheet onClose={closeSheet} />}
      {sheet?.name === "holidays" && <PublicHolidaysSheet onClose={closeSheet} />}
      {sheet?.name === "review" && (
        <VisitSheet
          date={sheet.visit.date}
          visit={sheet.visit}
          onDelete={() => services.deleteVisit(sheet.visit.id)}
          deleteDialog={DELETE_VISIT_DIALOG}
          onClose={closeSheet}
        />
      )}
    </ScreenBackground>
  );
}
