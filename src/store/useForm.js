import { useCallback, useState } from "react";

import describeError from "./describeError";
import { useDevice } from "./useAppStore";

/** Holds a form's values and its errors by field. A refused submission keeps the values. */
export default function useForm(createInitialValues) {
  const { haptics } = useDevice();
  const [initialValues] = useState(createInitialValues);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});

  const setFields = useCallback((changes) => {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
    setErrors({});
  }, []);

  /** Calls `action(values)` and returns whether it succeeded. */
  function submit(action) {
    try {
      action(values);
      haptics.playSuccess();
      return true;
    } catch (error) {
      const { field, message } = describeError(error);
      setErrors({ [field]: message });
      haptics.playError();
      return false;
    }
  }

  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
  return { values, errors, isDirty, setFields, submit };
}
