import { useState } from "react";

import HolidaysSheet from "../components/holidays/HolidaysSheet";
import TimeOffSheet from "../components/holidays/TimeOffSheet";
import OfficesSheet from "../components/offices/OfficesSheet";
import PolicySheet from "../components/policy/PolicySheet";
import AppearanceSection from "../components/settings/AppearanceSection";
import AutoDetectionSheet from "../components/settings/AutoDetectionSheet";
import CalendarSyncSheet from "../components/settings/CalendarSyncSheet";
import DataSection from "../components/settings/DataSection";
import DetectionSection from "../components/settings/DetectionSection";
import GoalSection from "../components/settings/GoalSection";
import NotificationSection from "../components/settings/NotificationSection";
import ScreenBackground from "../components/ui/ScreenBackground";
import ScreenTitle from "../components/ui/ScreenTitle";
import ScrollContent from "../components/ui/ScrollContent";
import Text from "../components/ui/Text";
import { useDevice } from "../store/useAppStore";
import { useQuery } from "../store/useQuery";

const SHEETS = {
  policy: PolicySheet,
  holidays: HolidaysSheet,
  timeOff: TimeOffSheet,
  offices: OfficesSheet,
  detection: AutoDetectionSheet,
  calendar: CalendarSyncSheet,
};

export default function SettingsTab() {
  const { system } = useDevice();
  const overview = useQuery("getSettingsOverview");
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];
  return (
    <ScreenBackground>
      <ScrollContent>
        <ScreenTitle overline="Stored only on this phone" title="Settings" />
        <GoalSection overview={overview} onOpen={setSheetName} />
        <DetectionSection offices={overview.offices} onOpen={setSheetName} />
        <NotificationSection onOpen={setSheetName} />
        <AppearanceSection />
        <DataSection />
        <Text
          variant="secondary"
          color="textMuted"
          isCentered
        >{`Tallyday ${system.appVersion}`}</Text>
      </ScrollContent>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </ScreenBackground>
  );
}
