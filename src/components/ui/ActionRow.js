import { ActivityIndicator } from "react-native";

import useAction from "../../store/useAction";
import useTheme from "../../store/useTheme";
import ListRow from "./ListRow";

/** A row that runs a slow `action` behind a spinner. `failure` is the alert's `{ title, message }`. */
export default function ActionRow({ action, failure, ...rowProps }) {
  const { colors } = useTheme();
  const { runAction, isBusy } = useAction();
  return (
    <ListRow
      {...rowProps}
      aria-busy={isBusy}
      trailing={isBusy ? <ActivityIndicator color={colors.accent} /> : undefined}
      onPress={() => runAction(action, failure)}
    />
  );
}
