export const FONT_FAMILIES = {
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  extraBold: "Inter_800ExtraBold",
};

const { medium, semiBold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: extraBold, fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: extraBold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  cardTitle: { fontFamily: extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bannerTitle: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
};

// How far the phone's text size may scale each style. Large styles grow less, as the system's do.
export const MAX_FONT_SCALES = { display: 1.15, title: 1.4, heading: 1.5, button: 1.6 };
export const DEFAULT_MAX_FONT_SCALE = 2;
// For text in a space that cannot grow or scroll: seven-column rows, the ring, pinned bars.
export const COMPACT_MAX_FONT_SCALE = 1.25;
