import { useState } from "react";

import { useDevice, useServices } from "../../store/useAppStore";
import RestoreSheet from "../backup/RestoreSheet";
import { PICK_BACKUP_FAILURE } from "../backup/restoreMessages";
import ActionRow from "../ui/ActionRow";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";
import confirmAndDeleteAllData from "./confirmAndDeleteAllData";

const SHARE_FAILURE = {
  title: "Couldn’t share the file",
  message: "Your data is safe. Check that your phone has free storage, then try again.",
};

export default function DataSection() {
  const services = useServices();
  const { dialogs } = useDevice();
  const [backup, setBackup] = useState(null);
  return (
    <Section label="Your data">
      <ListCard>
        <ActionRow
          icon="share"
          title="Export as CSV"
          subtitle="A spreadsheet of your days and visits"
          action={services.exportCsv}
          failure={SHARE_FAILURE}
        />
        <ActionRow
          icon="archive"
          title="Back up"
          subtitle="One file, to move to a new phone"
          action={services.exportBackup}
          failure={SHARE_FAILURE}
        />
        <ActionRow
          icon="refresh"
          title="Restore from a backup"
          action={async () => setBackup(await services.pickBackup())}
          failure={PICK_BACKUP_FAILURE}
        />
        <ActionRow
          icon="trash"
          tone="danger"
          title="Delete all data"
          action={() => confirmAndDeleteAllData(services, dialogs)}
        />
      </ListCard>
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </Section>
  );
}
