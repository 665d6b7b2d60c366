import { useServices } from "../../store/useAppStore";
import useForm from "../../store/useForm";
import DateRangeField from "../calendar/DateRangeField";
import FormSheet from "../ui/FormSheet";
import FormTextField from "../ui/FormTextField";

export default function AddHolidaySheet({ onClose }) {
  const services = useServices();
  const form = useForm({ name: "", startDate: null, endDate: null });
  return (
    <FormSheet
      title="Add holiday"
      subtitle="One date or a range."
      form={form}
      onSave={services.addHolidays}
      onClose={onClose}
    >
      <FormTextField form={form} name="name" label="Name" placeholder="e.g. Company day off" />
      <DateRangeField form={form} />
    </FormSheet>
  );
}
