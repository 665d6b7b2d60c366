import { useState } from "react";

import useAction from "../../store/useAction";
import { useServices } from "../../store/useAppStore";
import { useQuery } from "../../store/useQuery";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";
import VisitRow from "./VisitRow";
import VisitSheet from "./VisitSheet";

export default function VisitSection({ date, visits }) {
  const services = useServices();
  const { runAction } = useAction();
  const hasOffice = useQuery("listOffices").length > 0;
  // `editor.visit` is null while adding.
  const [editor, setEditor] = useState(null);
  const [deletedVisitId, setDeletedVisitId] = useState(null);

  function deleteEditedVisit() {
    services.deleteVisit(editor.visit.id);
    setDeletedVisitId(editor.visit.id);
  }

  function undoDeletion() {
    services.restoreVisit(deletedVisitId);
    setDeletedVisitId(null);
  }

  return (
    <Section
      label="Visits"
      note={
        hasOffice
          ? null
          : "Add an office in Settings to log times. You can still count the day below."
      }
    >
      {visits.length > 0 && (
        <ListCard>
          {visits.map((visit) => (
            <VisitRow
              key={visit.id}
              visit={visit}
              date={date}
              onPress={() => setEditor({ visit })}
            />
          ))}
        </ListCard>
      )}
      {deletedVisitId !== null && (
        <Banner
          tone="neutral"
          icon="trash"
          title="Visit deleted"
          action={{ label: "Undo", onPress: () => runAction(undoDeletion) }}
        />
      )}
      <Button
        variant="tonal"
        icon="add"
        label="Add visit"
        disabled={!hasOffice}
        onPress={() => setEditor({ visit: null })}
      />
      {editor && (
        <VisitSheet
          date={editor.visit?.date ?? date}
          visit={visits.find(({ id }) => id === editor.visit?.id) ?? editor.visit}
          onDelete={deleteEditedVisit}
          onClose={() => setEditor(null)}
        />
      )}
    </Section>
  );
}
