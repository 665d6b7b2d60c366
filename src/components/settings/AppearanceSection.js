import useAction from "../../store/useAction";
import { useAppStore } from "../../store/useAppStore";
import Section from "../ui/Section";
import SegmentedControl from "../ui/SegmentedControl";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export default function AppearanceSection() {
  const appearance = useAppStore((state) => state.preferences.appearance);
  const setPreference = useAppStore((state) => state.setPreference);
  const { runAction } = useAction();
  return (
    <Section label="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => runAction(() => setPreference("appearance", value))}
      />
    </Section>
  );
}
