import { useAppStore } from "../../store/useAppStore";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";
import { MANUAL_MODE_CAUSES } from "./manualModeCauses";
import useLastDetectionLabel from "./useLastDetectionLabel";

const MAX_NAMED_OFFICE_COUNT = 2;

function describeOffices(offices) {
  if (offices.length === 0) return "None yet";
  const names = offices
    .slice(0, MAX_NAMED_OFFICE_COUNT)
    .map(({ name }) => name)
    .join(", ");
  const otherCount = offices.length - MAX_NAMED_OFFICE_COUNT;
  return otherCount > 0 ? `${names} and ${otherCount} more` : names;
}

function describeDetection(status, lastDetection) {
  if (!status) return "Checking…";
  if (status.manualModeCause) return `Off · ${MANUAL_MODE_CAUSES[status.manualModeCause].reason}`;
  return lastDetection ? `On · last detected ${lastDetection}` : "On · no office detected yet";
}

export default function DetectionSection({ offices, onOpen }) {
  const status = useAppStore((state) => state.deviceStatus);
  const lastDetection = useLastDetectionLabel();
  return (
    <Section label="Detection">
      <ListCard>
        <ListRow
          icon="business"
          title="Offices"
          subtitle={describeOffices(offices)}
          onPress={() => onOpen("offices")}
        />
        <ListRow
          icon="navigate"
          tone={status?.manualModeCause ? "warning" : "success"}
          title="Auto-detection"
          subtitle={describeDetection(status, lastDetection)}
          disabled={!status}
          onPress={() => onOpen("detection")}
        />
      </ListCard>
    </Section>
  );
}
