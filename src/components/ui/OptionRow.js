import { useState } from "react";

import ListRow from "./ListRow";
import OptionSheet from "./OptionSheet";

/** A row that shows the chosen option and opens the list of `options`. */
export default function OptionRow({ icon, title, placeholder, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const subtitle = options.find((option) => option.value === value)?.label ?? placeholder;
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
