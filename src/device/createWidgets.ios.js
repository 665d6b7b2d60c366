import { createWidget } from "expo-widgets";

import getWidgetContent from "../widgets/getWidgetContent";
import IosWidget from "../widgets/IosWidget";

// Must match the widget's name in app.config.js.
const WIDGET_NAME = "OfficeDays";

export default function createWidgets() {
  const widget = createWidget(WIDGET_NAME, IosWidget);

  return {
    async publishTimeline(entries) {
      widget.updateTimeline(
        entries.map(({ timeMs, state }) => ({
          date: new Date(timeMs),
          props: getWidgetContent(state),
        })),
      );
    },

    async clear() {
      widget.updateSnapshot({});
    },
  };
}
