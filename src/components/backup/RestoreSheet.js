import { useState } from "react";

import useAction from "../../store/useAction";
import { useDevice, useServices } from "../../store/useAppStore";
import { formatFullDate } from "../../utils/formatDate";
import { formatCount, formatList } from "../../utils/formatText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Note from "../ui/Note";
import Sheet from "../ui/Sheet";

const RESTORED_TITLE = "Your data is restored";

function describeCounts({ officeCount, visitCount, markedDayCount, holidayCount }) {
  const parts = [
    formatCount(visitCount, "visit"),
    formatCount(officeCount, "office"),
    formatCount(markedDayCount, "marked day"),
    formatCount(holidayCount, "holiday"),
  ];
  return `A policy, ${formatList(parts)}.`;
}

/** `backup` is the result of pickBackup. */
export default function RestoreSheet({ backup, onClose }) {
  const services = useServices();
  const { dialogs } = useDevice();
  const { runAction, isBusy } = useAction();
  const [isRestored, setIsRestored] = useState(false);
  const { records, exportedDate, backupCounts, currentCounts } = backup;

  async function restoreBackup() {
    const hasSucceeded = await runAction(() => services.restoreBackup(records), {
      title: "Couldn’t restore",
    });
    setIsRestored(hasSucceeded);
    // During onboarding, the restore replaces this sheet with Today.
    if (hasSucceeded && !currentCounts)
      dialogs.alert({ title: RESTORED_TITLE, message: describeCounts(backupCounts) });
  }

  function renderFooter(close) {
    if (isRestored) return <Button label="Done" onPress={close} />;
    return (
      <Button
        label={currentCounts ? "Replace my data" : "Restore"}
        isBusy={isBusy}
        onPress={restoreBackup}
      />
    );
  }

  return (
    <Sheet
      title="Restore a backup"
      subtitle={`Made on ${formatFullDate(exportedDate)}`}
      onClose={onClose}
      renderFooter={renderFooter}
    >
      {isRestored ? (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={RESTORED_TITLE}
          message={describeCounts(backupCounts)}
        />
      ) : (
        <>
          <Banner
            tone="accent"
            icon="archive"
            title="This backup holds"
            message={describeCounts(backupCounts)}
          />
          {currentCounts && (
            <Banner
              tone="warning"
              icon="warning"
              title="It replaces everything on this phone"
              message={describeCounts(currentCounts)}
            />
          )}
          <Note>
            Next, Tallyday asks for any permission it lacks. It uses “Always” location to count
            office days while the app is closed.
          </Note>
        </>
      )}
      <Note>Calendar sync is off after a restore. Turning it on again won’t duplicate events.</Note>
    </Sheet>
  );
}
