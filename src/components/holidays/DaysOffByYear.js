import { useState } from "react";

import { getYear } from "../../domain/dates";
import useAction from "../../store/useAction";
import { useToday } from "../../store/useAppStore";
import { useQuery } from "../../store/useQuery";
import IconButton from "../ui/IconButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import MessageCard from "../ui/MessageCard";
import StepButtons from "../ui/StepButtons";
import TitleRow from "../ui/TitleRow";

/**
 * Lists the ranges that the service `queryName` returns for a year, each with a remove button.
 * `describeRange` returns a row's `{ title, subtitle }`.
 */
export default function DaysOffByYear({
  queryName,
  noun,
  icon,
  tone,
  emptyMessage,
  describeRange,
  onRemove,
}) {
  const { confirmAndRunAction } = useAction();
  const [year, setYear] = useState(getYear(useToday()));
  const ranges = useQuery(queryName, year);

  function removeRange(range) {
    const { title, subtitle } = describeRange(range);
    const dialog = {
      title: `Remove ${title}?`,
      message: `${subtitle}. Your target may go up.`,
      confirmLabel: "Remove",
    };
    confirmAndRunAction(dialog, () => onRemove(range));
  }

  function renderRange(range) {
    const { title, subtitle } = describeRange(range);
    return (
      <ListRow
        key={`${range.startDate} ${title}`}
        icon={icon}
        tone={tone}
        title={title}
        subtitle={subtitle}
        trailing={
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={`Remove ${title}, ${subtitle}`}
            onPress={() => removeRange(range)}
          />
        }
      />
    );
  }

  return (
    <>
      <TitleRow
        title={String(year)}
        trailing={<StepButtons unit="year" onStep={(step) => setYear(year + step)} />}
      />
      {ranges.length === 0 ? (
        <MessageCard
          icon={icon}
          tone={tone}
          title={`No ${noun} in ${year}`}
          message={emptyMessage}
        />
      ) : (
        <ListCard>{ranges.map(renderRange)}</ListCard>
      )}
    </>
  );
}
