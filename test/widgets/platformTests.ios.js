import { createWidget } from "expo-widgets";

import createWidgets from "../../src/device/createWidgets";
import getWidgetContent from "../../src/widgets/getWidgetContent";
import IosWidget from "../../src/widgets/IosWidget";
import createIosWidgetRenderer from "./createIosWidgetRenderer";
import listNodes from "./listNodes";
import { IN_STATE, MET_STATE, NO_DAYS_REQUIRED_STATE, NOW_MS, OUT_STATE } from "./widgetStates";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));
// The compiled layout takes these from the widget runtime, not from its imports.
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

describe("widgets adapter", () => {
  const widget = { updateTimeline: jest.fn(), updateSnapshot: jest.fn() };

  beforeEach(() => {
    jest.resetAllMocks();
    createWidget.mockReturnValue(widget);
  });

  test("publishes one dated entry for each timeline entry", async () => {
    await createWidgets().publishTimeline([
      { timeMs: NOW_MS, state: IN_STATE },
      { timeMs: NOW_MS + 1000, state: OUT_STATE },
    ]);

    expect(widget.updateTimeline).toHaveBeenCalledWith([
      { date: new Date(NOW_MS), props: getWidgetContent(IN_STATE) },
      { date: new Date(NOW_MS + 1000), props: getWidgetContent(OUT_STATE) },
    ]);
  });

  test("publishes no null or undefined value, which UserDefaults cannot store", async () => {
    await createWidgets().publishTimeline([{ timeMs: NOW_MS, state: OUT_STATE }]);

    const [{ props }] = widget.updateTimeline.mock.lastCall[0];
    expect(Object.values(props)).toEqual(Object.values(props).map(() => expect.anything()));
  });

  test("rejects when the library throws synchronously", async () => {
    widget.updateTimeline.mockImplementation(() => {
      throw new Error("No layout");
    });

    await expect(createWidgets().publishTimeline([])).rejects.toThrow("No layout");
  });

  test("clears the widget by publishing empty props", async () => {
    await createWidgets().clear();

    expect(widget.updateSnapshot).toHaveBeenCalledWith({});
  });
});

describe("layout in the widget runtime", () => {
  const STATES = {
    in: IN_STATE,
    out: OUT_STATE,
    "target met": MET_STATE,
    "no days required": NO_DAYS_REQUIRED_STATE,
    "no data": null,
  };
  const TIMER = `<timer ${Date.parse(IN_STATE.since)}>`;
  const SETUP_PROMPT = [
    "<building.2.fill>",
    "Set up Tallyday",
    "Tap to start counting your office days.",
  ];
  const EXPECTED_CONTENT = {
    systemSmall: {
      in: ["7/12", "<building.2.fill>", "5 to go", TIMER],
      out: ["7/12", "<house.fill>", "5 to go", "Not in office"],
      "target met": ["13/12", "<house.fill>", "Target met", "Not in office"],
      "no days required": ["0", "<house.fill>", "No days required", "Not in office"],
      "no data": SETUP_PROMPT,
    },
    systemMedium: {
      in: ["5", "days to go", "In office", "King’s Cross", TIMER, "7/12 in March"],
      out: ["5", "days to go", "<house.fill>", "Not in office", "7/12 in March"],
      "target met": [
        "<checkmark>",
        "Target met",
        "<house.fill>",
        "Not in office",
        "13/12 in March",
      ],
      "no days required": [
        "<checkmark>",
        "None due",
        "<house.fill>",
        "Not in office",
        "0 days in March",
      ],
      "no data": SETUP_PROMPT,
    },
    accessoryCircular: {
      in: ["5", "to go"],
      out: ["5", "to go"],
      "target met": ["<checkmark>"],
      "no days required": ["<checkmark>"],
      "no data": ["<building.2.fill>"],
    },
    accessoryRectangular: {
      in: ["King’s Cross", TIMER, "7/12 office days"],
      out: ["Not in office", "5 to go", "7/12 office days"],
      "target met": ["Not in office", "Target met", "13/12 office days"],
      "no days required": ["Not in office", "No days required", "0 office days"],
      "no data": ["Tallyday", "Tap to set up"],
    },
    accessoryInline: {
      in: ["In office · 5 to go"],
      out: ["5 to go"],
      "target met": ["Target met"],
      "no days required": ["No days required"],
      "no data": ["Set up Tallyday"],
    },
  };
  let renderLayout;

  beforeAll(() => {
    renderLayout = createIosWidgetRenderer(IosWidget);
  });

  function renderWidget(widgetFamily, state, environment = { widgetContentMargins: {} }) {
    const props = state ? getWidgetContent(state) : {};
    return renderLayout(props, { widgetFamily, timestamp: NOW_MS, ...environment });
  }

  function describeNode({ props }) {
    if (props.dateStyle) return `<${props.dateStyle} ${props.date}>`;
    if (props.systemName) return `<${props.systemName}>`;
    return props.text ?? props.title;
  }

  function findModifier(node, type) {
    return node.props.modifiers?.find(({ $type }) => $type === type);
  }

  function getRingProgress(tree) {
    const dash = listNodes(tree)
      .map((node) => findModifier(node, "strokeBorder")?.style.dash)
      .find(Boolean);
    return dash && dash[0] / dash[1];
  }

  describe.each(Object.keys(EXPECTED_CONTENT))("%s", (family) => {
    test.each(Object.keys(STATES))("renders the state: %s", (stateName) => {
      const nodes = listNodes(renderWidget(family, STATES[stateName]));

      expect(nodes.map(describeNode).filter(Boolean)).toEqual(EXPECTED_CONTENT[family][stateName]);
    });

    test("has the container background that iOS 17 requires", () => {
      const modifier = findModifier(renderWidget(family, IN_STATE), "containerBackground");

      expect(modifier.container).toBe("widget");
    });
  });

  test("draws its own background on iOS 16, which has no content margins", () => {
    const modifier = findModifier(renderWidget("systemSmall", IN_STATE, {}), "background");

    expect(modifier.style.type).toBe("linearGradient");
  });

  test("fills the ring in proportion to the attended days", () => {
    expect(getRingProgress(renderWidget("systemMedium", IN_STATE))).toBeCloseTo(7 / 12);
  });

  test("does not overfill the ring when the target is exceeded", () => {
    expect(getRingProgress(renderWidget("systemMedium", MET_STATE))).toBe(1);
  });

  test("draws no arc before the first attended day", () => {
    const state = { ...OUT_STATE, attended: 0, remaining: 12 };

    expect(getRingProgress(renderWidget("systemMedium", state))).toBeUndefined();
  });

  test("describes itself to VoiceOver in sentences", () => {
    const tree = renderWidget("accessoryCircular", { ...IN_STATE, attended: 11, remaining: 1 });

    expect(findModifier(tree, "accessibilityLabel").label).toBe(
      "In office at King’s Cross since 09:12. 1 office day to go. 11 of 12 attended in March.",
    );
  });
});
