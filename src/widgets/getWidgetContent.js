import { formatCount, pluralizeNoun } from "../utils/formatText";

function getGoalContent({ target, remaining }) {
  if (target === 0) {
    return {
      headline: "No days required",
      ringCaption: "None due",
      goalSentence: "No office days required",
    };
  }
  if (remaining === 0) {
    return { headline: "Target met", ringCaption: "Target met", goalSentence: "Target met" };
  }
  return {
    headline: `${remaining} to go`,
    ringCaption: `${pluralizeNoun(remaining, "day")} to go`,
    goalSentence: `${formatCount(remaining, "office day")} to go`,
  };
}

function getCountContent({ attended, target, monthName }) {
  if (target === 0) {
    return {
      progress: 1,
      count: `${attended}`,
      countInMonth: `${formatCount(attended, "day")} in ${monthName}`,
      countOfDays: formatCount(attended, "office day"),
      countSentence: `${attended} attended in ${monthName}`,
    };
  }
  const count = `${attended}/${target}`;
  return {
    progress: Math.min(attended / target, 1),
    count,
    countInMonth: `${count} in ${monthName}`,
    countOfDays: `${count} office days`,
    countSentence: `${attended} of ${target} attended in ${monthName}`,
  };
}

function getStatusContent({ status, officeName, since, sinceLabel }) {
  if (status === "out") return { statusLabel: "Not in office", statusSentence: "Not in office" };
  return {
    statusLabel: "In office",
    statusSentence: `In office at ${officeName} since ${sinceLabel}`,
    visit: { officeName, sinceLabel, sinceMs: Date.parse(since) },
  };
}

/**
 * Converts a WidgetState into the text and numbers that both platforms' layouts show. `visit` is
 * omitted when out of the office: iOS stores the result in UserDefaults, which cannot hold null.
 */
export default function getWidgetContent(state) {
  const { goalSentence, ...goalContent } = getGoalContent(state);
  const { countSentence, ...countContent } = getCountContent(state);
  const { statusSentence, ...statusContent } = getStatusContent(state);
  return {
    ...goalContent,
    ...countContent,
    ...statusContent,
    remaining: state.remaining,
    spokenSummary: `${statusSentence}. ${goalSentence}. ${countSentence}.`,
  };
}
