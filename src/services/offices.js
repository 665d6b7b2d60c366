import { ValidationError } from "../domain/ValidationError";
import { leaveOffice } from "../domain/geofence/applyGeofenceEvent";
import { formatTimestamp } from "../domain/moments";
import { MAX_OFFICE_COUNT, OFFICE_LIMIT_MESSAGE, validateOffice } from "../domain/offices";
import { refreshDeviceStatus } from "./deviceStatus";
import { commitChange } from "./transactions";
import { updateDetectionState } from "./visitStorage";

export function listOffices(context) {
  return context.repositories.offices.listActive();
}

export function insertOffice(context, office) {
  if (listOffices(context).length >= MAX_OFFICE_COUNT) {
    throw new ValidationError("form", OFFICE_LIMIT_MESSAGE);
  }
  const createdAt = formatTimestamp(context.getNow());
  return context.repositories.offices.insert({ ...office, active: true, createdAt });
}

function updateOffice({ repositories }, id, office) {
  const storedOffice = repositories.offices.find(id);
  if (!storedOffice?.active) throw new ValidationError("form", "This office has been deleted.");
  repositories.offices.update(id, office);
  if (storedOffice.name !== office.name) repositories.calendarLinks.markOfficePending(id);
  return id;
}

/** Adds the office, or updates it if it has an `id`. Returns the stored office. */
export function saveOffice(context, input) {
  const office = validateOffice(input);
  const id = commitChange(context, () =>
    input.id ? updateOffice(context, input.id, office) : insertOffice(context, office),
  );
  refreshDeviceStatus(context, { haveOfficesChanged: true });
  return context.repositories.offices.find(id);
}

export function deleteOffice(context, officeId) {
  const now = context.getNow();
  commitChange(context, () => {
    updateDetectionState(context, now, (state) => leaveOffice(state, officeId, now, "user"));
    context.repositories.offices.update(officeId, { active: false });
  });
  refreshDeviceStatus(context, { haveOfficesChanged: true });
}
