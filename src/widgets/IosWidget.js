import { Circle, HStack, Image, Label, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  opacity,
  padding,
  rotationEffect,
  strokeBorder,
} from "@expo/ui/swift-ui/modifiers";

/**
 * The layout of all five widget families. `content` comes from getWidgetContent, and is empty
 * before onboarding and for the system's placeholder.
 *
 * The "widget" directive compiles this function to a string that runs in the widget extension. It
 * can reference only its parameters and the unaliased imports above, so its constants and helpers
 * are declared inside it, and it avoids spread syntax, for which Babel can emit outer helpers.
 */
export default function IosWidget(content, environment) {
  "widget";

  const WHITE = "#FFFFFF";
  const SECONDARY = "#C9D6F5";
  const GREEN = "#4ADE80";
  const TRANSPARENT = "#00000000";
  const GRADIENT = {
    type: "linearGradient",
    colors: ["#0B2253", "#173B8C"],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  const OFFICE_SYMBOL = "building.2.fill";
  const SETUP_TITLE = "Set up Tallyday";
  const SETUP_HINT = "Tap to start counting your office days.";

  const family = environment.widgetFamily;
  const isHomeScreen = family === "systemSmall" || family === "systemMedium";
  const hasData = content.statusLabel !== undefined;
  const visit = content.visit;
  const statusSymbol = visit ? OFFICE_SYMBOL : "house.fill";

  function getTextModifiers(size, weight, color) {
    return [font({ size, weight }), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.6)];
  }

  function renderTitle(text, size) {
    return <Text modifiers={getTextModifiers(size, "heavy", WHITE)}>{text}</Text>;
  }

  function renderCaption(text, size) {
    return <Text modifiers={getTextModifiers(size, "medium", SECONDARY)}>{text}</Text>;
  }

  // A long name is truncated because scaling would make it illegible.
  function renderOfficeName(size, weight) {
    const modifiers = [font({ size, weight }), foregroundStyle(WHITE), lineLimit(1)];
    return <Text modifiers={modifiers}>{visit.officeName}</Text>;
  }

  function renderTimer(size) {
    const modifiers = getTextModifiers(size, "bold", WHITE).concat(monospacedDigit());
    return <Text date={new Date(visit.sinceMs)} dateStyle="timer" modifiers={modifiers} />;
  }

  function renderStatusDot() {
    return <Circle modifiers={[foregroundStyle(GREEN), frame({ width: 7, height: 7 })]} />;
  }

  function renderStatusSymbol(size) {
    return <Image systemName={statusSymbol} size={size} color={visit ? GREEN : SECONDARY} />;
  }

  function renderArc(color, strokeStyle, arcOpacity) {
    const modifiers = [
      foregroundStyle(TRANSPARENT),
      strokeBorder({ shape: "circle", content: color, style: strokeStyle }),
      rotationEffect(-90),
      opacity(arcOpacity),
    ];
    return <Circle modifiers={modifiers} />;
  }

  // Gauge has a fixed size and loses its labels in widgets, so the ring is one dash of a stroke.
  function renderRing(diameter, lineWidth, label) {
    const circumference = Math.PI * (diameter - lineWidth);
    const dash = [circumference * content.progress, circumference];
    return (
      <ZStack modifiers={[frame({ width: diameter, height: diameter })]}>
        {renderArc(WHITE, { lineWidth }, isHomeScreen ? 0.16 : 0.3)}
        {content.progress > 0 &&
          renderArc(isHomeScreen ? GREEN : WHITE, { lineWidth, lineCap: "round", dash }, 1)}
        <VStack spacing={0} modifiers={[padding({ horizontal: lineWidth + 3 })]}>
          {label}
        </VStack>
      </ZStack>
    );
  }

  function renderRemaining(size) {
    if (content.remaining > 0) return renderTitle(content.remaining, size);
    const modifiers = [font({ size: size * 0.8, weight: "heavy" }), foregroundStyle(WHITE)];
    return <Image systemName="checkmark" modifiers={modifiers} />;
  }

  function renderSmall() {
    return (
      <VStack alignment="leading" spacing={2}>
        <HStack alignment="top">
          {renderRing(58, 7, renderTitle(content.count, 14))}
          <Spacer />
          {renderStatusSymbol(17)}
        </HStack>
        <Spacer minLength={0} />
        {renderTitle(content.headline, 22)}
        {visit ? (
          <HStack spacing={5}>
            {renderStatusDot()}
            {renderTimer(14)}
          </HStack>
        ) : (
          renderCaption(content.statusLabel, 14)
        )}
      </VStack>
    );
  }

  function renderVisit() {
    return (
      <VStack alignment="leading" spacing={3}>
        <HStack spacing={6}>
          {renderStatusDot()}
          {renderCaption(content.statusLabel, 13)}
        </HStack>
        {renderOfficeName(17, "heavy")}
        {renderTimer(28)}
      </VStack>
    );
  }

  function renderMedium() {
    return (
      <HStack spacing={18}>
        {renderRing(116, 12, [renderRemaining(38), renderCaption(content.ringCaption, 13)])}
        <VStack alignment="leading" spacing={3}>
          {visit ? renderVisit() : [renderStatusSymbol(20), renderTitle(content.statusLabel, 22)]}
          {renderCaption(content.countInMonth, 13)}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    );
  }

  function renderCircular() {
    if (!hasData) return renderRing(56, 6, <Image systemName={OFFICE_SYMBOL} size={18} />);
    const caption = content.remaining > 0 && renderCaption("to go", 10);
    return renderRing(56, 6, [renderRemaining(20), caption]);
  }

  function renderRectangular() {
    if (!hasData) return [renderTitle("Tallyday", 17), renderCaption("Tap to set up", 13)];
    return [
      visit ? renderOfficeName(14, "semibold") : renderCaption(content.statusLabel, 14),
      visit ? renderTimer(21) : renderTitle(content.headline, 21),
      renderCaption(content.countOfDays, 12),
    ];
  }

  function renderInline() {
    if (!hasData) return <Label title={SETUP_TITLE} systemImage={OFFICE_SYMBOL} />;
    // The line is short, so only the symbol says that the user is out.
    const title = visit ? `${content.statusLabel} · ${content.headline}` : content.headline;
    return <Label title={title} systemImage={statusSymbol} />;
  }

  function renderSetupPrompt() {
    return (
      <VStack alignment="leading" spacing={2}>
        <Image systemName={OFFICE_SYMBOL} size={26} color={GREEN} />
        <Spacer minLength={0} />
        {renderTitle(SETUP_TITLE, 20)}
        <Text modifiers={[font({ size: 13, weight: "medium" }), foregroundStyle(SECONDARY)]}>
          {SETUP_HINT}
        </Text>
      </VStack>
    );
  }

  function renderFamily() {
    if (family === "accessoryInline") return renderInline();
    if (family === "accessoryCircular") return renderCircular();
    if (family === "accessoryRectangular") return renderRectangular();
    if (!hasData) return renderSetupPrompt();
    return family === "systemSmall" ? renderSmall() : renderMedium();
  }

  function getContainerModifiers() {
    const alignment = family === "accessoryCircular" ? "center" : "leading";
    const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment });
    if (!isHomeScreen) return [fill, containerBackground(TRANSPARENT, "widget")];
    if (environment.widgetContentMargins) return [fill, containerBackground(GRADIENT, "widget")];
    // iOS 16 has neither content margins nor container backgrounds.
    return [fill, padding({ all: 16 }), background(GRADIENT)];
  }

  const modifiers = getContainerModifiers().concat(
    accessibilityElement("ignore"),
    accessibilityLabel(hasData ? content.spokenSummary : `${SETUP_TITLE}. ${SETUP_HINT}`),
  );
  return (
    <VStack alignment="leading" spacing={0} modifiers={modifiers}>
      {renderFamily()}
    </VStack>
  );
}
