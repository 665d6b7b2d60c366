import { useServices } from "../../store/useAppStore";
import useForm from "../../store/useForm";
import FormSheet from "../ui/FormSheet";
import OfficeFields from "./OfficeFields";
import { createOfficeFormValues } from "./officeFormValues";

/** Edits `office`, or adds one if it is null. */
export default function OfficeSheet({ office, onClose }) {
  const services = useServices();
  const form = useForm(() => createOfficeFormValues(office));
  const removal = office && {
    label: "Delete",
    perform: () => services.deleteOffice(office.id),
    dialog: {
      title: `Delete ${office.name}?`,
      message: "Its visits stay and still count. They will read “(deleted office)”.",
    },
  };
  return (
    <FormSheet
      title={office ? "Edit office" : "Add office"}
      subtitle="Tap the building, or drag the pin."
      form={form}
      onSave={(values) => services.saveOffice({ id: office?.id, ...values })}
      removal={removal}
      onClose={onClose}
    >
      <OfficeFields form={form} />
    </FormSheet>
  );
}
