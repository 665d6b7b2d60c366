import { useState } from "react";

import { useServices } from "../../store/useAppStore";
import { formatDateRange } from "../../utils/formatDate";
import { formatCount } from "../../utils/formatText";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import AddTimeOffSheet from "./AddTimeOffSheet";
import DaysOffByYear from "./DaysOffByYear";

function describeTimeOff({ startDate, endDate, dayCount }) {
  return {
    title: formatDateRange(startDate, endDate),
    subtitle: `${formatCount(dayCount, "day")} of PTO`,
  };
}

export default function TimeOffSheet({ onClose }) {
  const services = useServices();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Sheet
      title="Time off"
      subtitle="Leave, sick days and other PTO."
      onClose={onClose}
      renderFooter={() => (
        <Button icon="add" label="Add time off" onPress={() => setIsAdding(true)} />
      )}
    >
      <DaysOffByYear
        queryName="listTimeOff"
        noun="time off"
        icon="sunny"
        tone="warning"
        emptyMessage="Add your leave and Tallyday takes it into account."
        describeRange={describeTimeOff}
        onRemove={services.removeTimeOff}
      />
      {isAdding && <AddTimeOffSheet onClose={() => setIsAdding(false)} />}
    </Sheet>
  );
}
