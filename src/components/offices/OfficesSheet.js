import { useState } from "react";

import { MAX_OFFICE_COUNT, OFFICE_LIMIT_MESSAGE } from "../../domain/offices";
import { useQuery } from "../../store/useQuery";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import MessageCard from "../ui/MessageCard";
import Sheet from "../ui/Sheet";
import OfficeSheet from "./OfficeSheet";

export default function OfficesSheet({ onClose }) {
  const offices = useQuery("listOffices");
  // `editor.office` is null while adding.
  const [editor, setEditor] = useState(null);
  return (
    <Sheet
      title="Offices"
      subtitle={`${offices.length} of ${MAX_OFFICE_COUNT}`}
      onClose={onClose}
      renderFooter={() => (
        <Button icon="add" label="Add office" onPress={() => setEditor({ office: null })} />
      )}
    >
      {offices.length >= MAX_OFFICE_COUNT && (
        <Banner
          tone="warning"
          icon="information-circle"
          title="Your list is full"
          message={OFFICE_LIMIT_MESSAGE}
        />
      )}
      {offices.length === 0 ? (
        <MessageCard
          icon="business"
          title="No offices yet"
          message="Add one and your days will count themselves."
        />
      ) : (
        <ListCard>
          {offices.map((office) => (
            <ListRow
              key={office.id}
              icon="business"
              title={office.name}
              subtitle={`${office.radiusM} m radius`}
              onPress={() => setEditor({ office })}
            />
          ))}
        </ListCard>
      )}
      {editor && <OfficeSheet office={editor.office} onClose={() => setEditor(null)} />}
    </Sheet>
  );
}
