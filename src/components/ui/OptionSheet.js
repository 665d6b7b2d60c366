import { useState } from "react";

import ChoiceRow from "./ChoiceRow";
import MessageCard from "./MessageCard";
import Sheet from "./Sheet";
import TextField from "./TextField";
import VirtualizedListCard from "./VirtualizedListCard";

const MAX_UNSEARCHABLE_COUNT = 12;

/** Lowercases and removes accents, so that "turkiye" finds "Türkiye". */
function normalizeSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .toLowerCase();
}

/** Chooses one of the `{ value, label }` options. A long list gets a search field. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  const [query, setQuery] = useState("");
  const searchText = normalizeSearchText(query);
  const matches = options.filter(({ label }) => normalizeSearchText(label).includes(searchText));

  function selectOption(option, close) {
    onChange(option.value);
    close();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      renderList={(close) => (
        <VirtualizedListCard
          items={matches}
          getKey={(option) => String(option.value)}
          header={
            options.length > MAX_UNSEARCHABLE_COUNT ? (
              <TextField
                aria-label="Search"
                placeholder="Search"
                returnKeyType="search"
                value={query}
                onChangeText={setQuery}
              />
            ) : null
          }
          empty={
            <MessageCard
              icon="search"
              title="No matches"
              message="Try another spelling, in English."
            />
          }
          renderRow={(option) => (
            <ChoiceRow
              title={option.label}
              isChecked={option.value === value}
              onPress={() => selectOption(option, close)}
            />
          )}
        />
      )}
    />
  );
}
