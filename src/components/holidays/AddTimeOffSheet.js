import { useServices } from "../../store/useAppStore";
import useForm from "../../store/useForm";
import DateRangeField from "../calendar/DateRangeField";
import FormSheet from "../ui/FormSheet";

export default function AddTimeOffSheet({ onClose }) {
  const services = useServices();
  const form = useForm({ startDate: null, endDate: null });
  return (
    <FormSheet
      title="Add time off"
      subtitle="Only working days are marked as PTO."
      form={form}
      onSave={services.addTimeOff}
      onClose={onClose}
    >
      <DateRangeField form={form} />
    </FormSheet>
  );
}
