import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import AndroidWidget from "../widgets/AndroidWidget";
import getWidgetContent from "../widgets/getWidgetContent";

// Must match the widget's name in app.config.js.
const WIDGET_NAME = "OfficeDays";
const TIMELINE_KEY = "widgetTimeline";

function renderTimeline(entries, { width, height }) {
  const nowMs = Date.now();
  // Every entry is in the future if the clock was set back after publishing.
  const entry = entries.findLast(({ timeMs }) => timeMs <= nowMs) ?? entries[0];
  const content = entry ? getWidgetContent(entry.state) : null;
  return <AndroidWidget content={content} nowMs={nowMs} width={width} height={height} />;
}

async function handleWidgetTask({ widgetInfo, renderWidget }) {
  const entries = JSON.parse(await AsyncStorage.getItem(TIMELINE_KEY)) ?? [];
  renderWidget(renderTimeline(entries, widgetInfo));
}

async function publishTimeline(entries) {
  await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(entries));
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (widgetInfo) => renderTimeline(entries, widgetInfo),
  });
}

export default function createWidgets() {
  // Android has no widget timeline. It runs this headless task when a widget is added or resized,
  // and every 30 minutes.
  registerWidgetTaskHandler(handleWidgetTask);

  return { publishTimeline, clear: () => publishTimeline([]) };
}
