import Icon from "./Icon";
import ListRow from "./ListRow";

const ICONS = {
  radio: { checked: "checkmark-circle", unchecked: "ellipse-outline" },
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
};

/** `role` is "radio" or "checkbox". */
export default function ChoiceRow({ role = "radio", isChecked, ...rowProps }) {
  const icon = ICONS[role][isChecked ? "checked" : "unchecked"];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<Icon name={icon} size={24} color={isChecked ? "accent" : "textMuted"} />}
      {...rowProps}
    />
  );
}
