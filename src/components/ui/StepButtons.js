import IconButton from "./IconButton";
import Stack from "./Stack";

/** Previous and next arrows. `onStep` gets -1 or 1; `unit` is "month" or "year". */
export default function StepButtons({ unit, hasPrevious = true, hasNext = true, onStep }) {
  return (
    <Stack isRow gap={8}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Stack>
  );
}
