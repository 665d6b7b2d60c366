import { useState } from "react";

import useAction from "../../store/useAction";
import { useAppStore, useDevice, useServices } from "../../store/useAppStore";
import OfficeSheet from "../offices/OfficeSheet";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Note from "../ui/Note";
import Sheet from "../ui/Sheet";
import { OPEN_SETTINGS_FAILURE } from "./PermissionBanner";
import { MANUAL_MODE_CAUSES } from "./manualModeCauses";
import useLastDetectionLabel from "./useLastDetectionLabel";

function listRequirements({ areServicesEnabled, foreground, background, isPrecise }) {
  return [
    { icon: "phone-portrait", title: "Location services", isMet: areServicesEnabled },
    { icon: "infinite", title: "Location: Always", isMet: background === "granted" },
    { icon: "locate", title: "Precise location", isMet: foreground === "granted" && isPrecise },
  ];
}

function canAskForLocation({ manualModeCause, access }) {
  if (manualModeCause === "no_location") return access.foreground === "undetermined";
  return manualModeCause === "no_background" && access.background === "undetermined";
}

export default function AutoDetectionSheet({ onClose }) {
  const services = useServices();
  const { system } = useDevice();
  const { runAction } = useAction();
  const status = useAppStore((state) => state.deviceStatus);
  const lastDetection = useLastDetectionLabel();
  const [isAddingOffice, setIsAddingOffice] = useState(false);
  const cause = MANUAL_MODE_CAUSES[status.manualModeCause];

  function getFix() {
    if (status.manualModeCause === "no_office") {
      return { label: "Add office", onPress: () => setIsAddingOffice(true) };
    }
    if (status.manualModeCause === "registration_failed") {
      return { label: "Try again", onPress: () => runAction(services.handleForeground) };
    }
    if (!canAskForLocation(status)) return null;
    return {
      label: "Allow location",
      onPress: () => runAction(() => services.requestPermissions(["foreground", "background"])),
    };
  }

  const fix = getFix();
  return (
    <Sheet
      title="Auto-detection"
      subtitle={lastDetection ? `Last detected ${lastDetection}` : "No office detected yet"}
      onClose={onClose}
      renderFooter={() => (
        <>
          {fix && <Button {...fix} />}
          <Button
            variant={cause && !fix ? "primary" : "tonal"}
            icon="open-outline"
            label="Open system settings"
            onPress={() => runAction(system.openSettings, OPEN_SETTINGS_FAILURE)}
          />
        </>
      )}
    >
      {cause ? (
        <Banner
          tone="warning"
          icon="location"
          title={cause.reason}
          message={`${cause.advice} Days you log by hand still count.`}
        />
      ) : (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title="Auto-detection is on"
          message="Your days count even while the app is closed."
        />
      )}
      <ListCard>
        {listRequirements(status.access).map(({ icon, title, isMet }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            trailing={
              isMet ? (
                <Chip tone="success" icon="checkmark-circle" label="On" />
              ) : (
                <Chip tone="warning" icon="close-circle" label="Off" />
              )
            }
          />
        ))}
      </ListCard>
      <Note>
        Your phone tells Tallyday only when you cross an office’s edge, which can take it a few
        minutes. Nothing leaves the phone.
      </Note>
      {isAddingOffice && <OfficeSheet office={null} onClose={() => setIsAddingOffice(false)} />}
    </Sheet>
  );
}
