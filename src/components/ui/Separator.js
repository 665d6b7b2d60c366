import { View } from "react-native";

import useTheme from "../../store/useTheme";

export default function Separator() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
