import { useToday } from "../../store/useAppStore";
import { formatDuration } from "../../utils/formatTime";
import Banner from "../ui/Banner";

const COUNTED = { tone: "success", icon: "checkmark-circle", title: "Counts as an office day" };
const NOT_COUNTED = { tone: "neutral", icon: "remove-circle", title: "Doesn’t count" };

function explainCount(day, hasVisits, today) {
  const [duration, minimum] = [day.minutes, day.minMinutes].map(formatDuration);
  if (day.forceCounted === true) return { ...COUNTED, message: "You counted it by hand." };
  if (day.forceCounted === false) return { ...NOT_COUNTED, message: "You excluded it by hand." };
  if (day.isAttended)
    return { ...COUNTED, message: `${duration} in the office. The minimum is ${minimum}.` };

  const title = day.date === today ? "Doesn’t count yet" : NOT_COUNTED.title;
  if (hasVisits)
    return {
      tone: "warning",
      icon: "time",
      title,
      message: `${duration} of the ${minimum} needed.`,
    };
  const message = `It will count after ${minimum} in an office.`;
  if (day.status === "planned")
    return { tone: "accent", icon: "calendar", title: "Planned office day", message };
  if (day.type !== "working") {
    return {
      tone: "neutral",
      icon: "sunny",
      title: "Day off",
      message: "You aren’t expected in the office.",
    };
  }
  if (day.date > today)
    return { tone: "neutral", icon: "calendar", title: "Still to come", message };
  return { ...NOT_COUNTED, title, message: "No visits on this day." };
}

export default function CountBanner({ day, hasVisits }) {
  return <Banner {...explainCount(day, hasVisits, useToday())} />;
}
