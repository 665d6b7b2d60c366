import { resolveVisitTimes } from "../../domain/visitForm";
import { useAppStore, useDevice, useServices } from "../../store/useAppStore";
import useForm from "../../store/useForm";
import { useQuery } from "../../store/useQuery";
import { formatLongDate } from "../../utils/formatDate";
import ChoiceRow from "../ui/ChoiceRow";
import FormSheet from "../ui/FormSheet";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";
import SwitchRow from "../ui/SwitchRow";
import TimeRow from "./TimeRow";
import { createVisitFormValues, suggestEndTime } from "./visitFormValues";

function getTitle(visit) {
  if (!visit) return "Add visit";
  return visit.needsReview ? "When did you leave?" : "Edit visit";
}

/** A visit may stay at its deleted office, and an open visit cannot move. */
function listOfficeChoices(offices, visit) {
  if (!visit) return offices;
  const currentOffice = { id: visit.officeId, name: visit.officeName };
  if (!visit.endMoment || visit.needsReview) return [currentOffice];
  return offices.some(({ id }) => id === visit.officeId) ? offices : [currentOffice, ...offices];
}

/** Adds a visit on `date`, or edits `visit`. With a `deleteDialog`, deleting asks first. */
export default function VisitSheet({ date, visit, onDelete, deleteDialog, onClose }) {
  const services = useServices();
  const { clock } = useDevice();
  const now = useAppStore((state) => state.now);
  const offices = listOfficeChoices(useQuery("listOffices"), visit);
  const form = useForm(() =>
    createVisitFormValues({ date, visit, defaultOfficeId: offices[0].id, now }),
  );
  const { values, errors, setFields } = form;

  function saveVisit() {
    const { start, end } = resolveVisitTimes(values, visit, clock.getUtcOffsetMinutes);
    // An exit may have closed the visit since the form opened with no end.
    const detectedEnd = visit?.needsReview ? null : visit?.end;
    services.saveVisit({
      id: visit?.id,
      officeId: values.officeId,
      start,
      end: end ?? detectedEnd,
    });
  }

  return (
    <FormSheet
      title={getTitle(visit)}
      subtitle={
        offices.length === 1 ? `${formatLongDate(date)} · ${offices[0].name}` : formatLongDate(date)
      }
      form={form}
      onSave={saveVisit}
      removal={visit && { label: "Delete", perform: onDelete, dialog: deleteDialog }}
      onClose={onClose}
    >
      <Section
        label="Times"
        error={errors.start ?? errors.end}
        note={
          visit?.needsReview &&
          "Until you set the end, only the day you arrived gets this visit’s time."
        }
      >
        <ListCard>
          <TimeRow
            icon="enter"
            title="Arrived"
            label="Start time"
            value={values.startTime}
            onChange={(startTime) => setFields({ startTime })}
          />
          <TimeRow
            icon="exit"
            title="Left"
            label="End time"
            value={values.endTime}
            suggestedValue={suggestEndTime(values, now)}
            onChange={(endTime) => setFields({ endTime })}
          />
          {values.endTime && (
            <SwitchRow
              icon="moon"
              title="Ends next day"
              value={values.endsNextDay}
              onChange={(endsNextDay) => setFields({ endsNextDay })}
            />
          )}
        </ListCard>
      </Section>
      {offices.length > 1 && (
        <Section label="Office" error={errors.officeId}>
          <ListCard>
            {offices.map(({ id, name }) => (
              <ChoiceRow
                key={id}
                title={name}
                isChecked={id === values.officeId}
                onPress={() => setFields({ officeId: id })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </FormSheet>
  );
}
