import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from "react-native-android-widget";

import { LIGHT_COLORS } from "../constants/palette";
import { formatDuration } from "../utils/formatTime";
import { createCheckmarkSvg, createHouseSvg, createRingSvg } from "./widgetSvgs";

// These components are called as plain functions and drawn to a bitmap: they cannot use hooks or
// fragments, or return null. Sizes are in dp.

const { heroGradient, heroText, heroTextSecondary, ring: ringColor } = LIGHT_COLORS;
const PADDING = 14;
const WIDE_LAYOUT_MIN_WIDTH = 250;
const SETUP_TITLE = "Set up Tallyday";
const SETUP_HINT = "Tap to count your office days.";

// The bitmap has a fixed size, so scaled text would be clipped.
function WidgetText({ text, style, maxLines = 1 }) {
  return (
    <TextWidget
      text={text}
      style={style}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
    />
  );
}

function Title({ text, fontSize }) {
  return <WidgetText text={text} style={{ fontSize, fontWeight: "800", color: heroText }} />;
}

function Caption({ text, fontSize = 13, maxLines }) {
  const style = { fontSize, fontWeight: "500", color: heroTextSecondary };
  return <WidgetText text={text} style={style} maxLines={maxLines} />;
}

function Ring({ progress, diameter, children }) {
  const size = { width: diameter, height: diameter };
  return (
    <OverlapWidget style={size}>
      <SvgWidget svg={createRingSvg(progress)} style={size} />
      <FlexWidget style={{ ...size, alignItems: "center", justifyContent: "center" }}>
        {children}
      </FlexWidget>
    </OverlapWidget>
  );
}

function StatusLine({ text }) {
  return (
    <FlexWidget style={styles.row}>
      <FlexWidget style={styles.statusDot} />
      <Caption text={text} />
    </FlexWidget>
  );
}

function HouseIcon() {
  return <SvgWidget svg={createHouseSvg()} style={{ width: 22, height: 22 }} />;
}

function CompactLayout({ content, duration, width, height }) {
  const { visit, headline } = content;
  const diameter = Math.min(72, Math.max(44, height - 2 * PADDING - 48));
  // An average bold glyph is about 0.55 of the font size wide.
  const headlineSize = Math.min(22, Math.floor((width - 2 * PADDING) / (headline.length * 0.55)));
  return (
    <FlexWidget style={styles.column}>
      <FlexWidget style={styles.header}>
        <Ring progress={content.progress} diameter={diameter}>
          <Title text={content.count} fontSize={Math.floor(diameter * 0.23)} />
        </Ring>
        {visit ? <Title text={duration} fontSize={13} /> : <HouseIcon />}
      </FlexWidget>
      <FlexWidget>
        <Title text={headline} fontSize={headlineSize} />
        {visit ? (
          <StatusLine text={`Since ${visit.sinceLabel}`} />
        ) : (
          <Caption text={content.statusLabel} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

function WideLayout({ content, duration, width, height }) {
  const { visit, remaining } = content;
  const diameter = Math.floor(Math.min(124, height - 2 * PADDING, width * 0.36));
  const valueSize = Math.floor(diameter * 0.32);
  return (
    <FlexWidget style={{ ...styles.row, ...styles.fill }}>
      <Ring progress={content.progress} diameter={diameter}>
        {remaining > 0 ? (
          <Title text={`${remaining}`} fontSize={valueSize} />
        ) : (
          <SvgWidget svg={createCheckmarkSvg()} style={{ width: valueSize, height: valueSize }} />
        )}
        <Caption text={content.ringCaption} fontSize={Math.floor(diameter * 0.11)} />
      </Ring>
      <FlexWidget style={styles.details}>
        {visit ? (
          <FlexWidget>
            <StatusLine text={`In since ${visit.sinceLabel}`} />
            <Title text={visit.officeName} fontSize={16} />
            <Title text={duration} fontSize={24} />
          </FlexWidget>
        ) : (
          <FlexWidget>
            <HouseIcon />
            <Title text={content.statusLabel} fontSize={20} />
          </FlexWidget>
        )}
        <Caption text={content.countInMonth} />
      </FlexWidget>
    </FlexWidget>
  );
}

function SetupLayout() {
  return (
    <FlexWidget style={styles.column}>
      <SvgWidget svg={createRingSvg(0.6)} style={{ width: 32, height: 32 }} />
      <FlexWidget>
        <Title text={SETUP_TITLE} fontSize={15} />
        <Caption text={SETUP_HINT} fontSize={12} maxLines={2} />
      </FlexWidget>
    </FlexWidget>
  );
}

function ProgressLayout({ content, nowMs, width, height }) {
  // Android widgets have no ticking text, so this is the duration at the last refresh.
  const duration =
    content.visit &&
    formatDuration(Math.max(0, Math.floor((nowMs - content.visit.sinceMs) / 60_000)));
  const Layout = width >= WIDE_LAYOUT_MIN_WIDTH ? WideLayout : CompactLayout;
  return <Layout content={content} duration={duration} width={width} height={height} />;
}

/** `content` comes from getWidgetContent, and is null before onboarding. */
export default function AndroidWidget({ content, nowMs, width, height }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={content ? content.spokenSummary : `${SETUP_TITLE}. ${SETUP_HINT}`}
      style={{ ...styles.fill, ...styles.card }}
    >
      {content ? (
        <ProgressLayout content={content} nowMs={nowMs} width={width} height={height} />
      ) : (
        <SetupLayout />
      )}
    </FlexWidget>
  );
}

const styles = {
  card: {
    padding: PADDING,
    borderRadius: 22,
    backgroundGradient: { from: heroGradient[0], to: heroGradient[1], orientation: "TL_BR" },
  },
  fill: { width: "match_parent", height: "match_parent" },
  column: { width: "match_parent", height: "match_parent", justifyContent: "space-between" },
  header: { width: "match_parent", flexDirection: "row", justifyContent: "space-between" },
  row: { flexDirection: "row", alignItems: "center" },
  details: { width: 0, flex: 1, marginLeft: 16 },
  statusDot: { width: 8, height: 8, borderRadius: 4, marginRight: 6, backgroundColor: ringColor },
};
