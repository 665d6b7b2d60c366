import { Platform } from "react-native";

import FormFieldPair from "../ui/FormFieldPair";

const FIELDS = [
  { name: "lat", label: "Latitude", placeholder: "e.g. 51.5353" },
  { name: "lng", label: "Longitude", placeholder: "e.g. -0.1246" },
];

// The numeric keypad on iOS has no minus sign.
const KEYBOARD_TYPE = Platform.select({ ios: "numbers-and-punctuation", default: "numeric" });

export default function CoordinateFields({ form }) {
  return <FormFieldPair form={form} fields={FIELDS} keyboardType={KEYBOARD_TYPE} />;
}
