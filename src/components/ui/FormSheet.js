import { useRef } from "react";
import { StyleSheet } from "react-native";

import useAction from "../../store/useAction";
import { useDevice } from "../../store/useAppStore";
import Button from "./Button";
import FormErrorSummary from "./FormErrorSummary";
import Sheet from "./Sheet";
import Stack from "./Stack";

const DISCARD_DIALOG = {
  title: "Discard your changes?",
  message: "They haven’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/**
 * A sheet for a useForm result. It saves once, and asks before discarding changes.
 * - `removal` is `{ label, perform, dialog }`; with a `dialog` it asks first.
 * - `summary` is shown above the buttons.
 */
export default function FormSheet({
  form,
  onSave,
  saveLabel = "Save",
  removal,
  summary,
  ...sheetProps
}) {
  const { dialogs } = useDevice();
  const { runAction, confirmAndRunAction } = useAction();
  // The buttons can still be pressed while the sheet slides away.
  const isFinished = useRef(false);

  function saveForm(close) {
    if (isFinished.current || !form.submit(onSave)) return;
    isFinished.current = true;
    close();
  }

  async function removeItem(close) {
    if (isFinished.current) return;
    const { label, perform, dialog } = removal;
    const isRemoved = await (dialog
      ? confirmAndRunAction({ ...dialog, confirmLabel: label }, perform)
      : runAction(perform));
    if (!isRemoved) return;
    isFinished.current = true;
    close();
  }

  return (
    <Sheet
      {...sheetProps}
      confirmClose={() => isFinished.current || !form.isDirty || dialogs.confirm(DISCARD_DIALOG)}
      renderFooter={(close) => (
        <>
          {Object.keys(form.errors).length > 0 ? (
            <FormErrorSummary errors={form.errors} />
          ) : (
            summary
          )}
          <Stack isRow isWrapping gap={10}>
            {removal && (
              <Button
                variant="danger"
                label={removal.label}
                onPress={() => removeItem(close)}
                style={styles.removal}
              />
            )}
            <Button label={saveLabel} onPress={() => saveForm(close)} style={styles.save} />
          </Stack>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  removal: { flexGrow: 1 },
  save: { flexGrow: 3, flexShrink: 1 },
});
