export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { chip: 8, field: 12, button: 14, card: 20, sheet: 24 };
export const sizes = { touchTarget: 44, button: 52, maxContentWidth: 640 };

export const shadows = {
  card: "0px 6px 20px rgba(0, 0, 0, 0.06)",
  raised: "0px 8px 28px rgba(0, 0, 0, 0.16)",
  glow: "0px 1px 8px rgba(88, 86, 214, 0.35)",
};

// Each weight is its own family, because Android does not select among runtime-loaded fonts by `fontWeight`.
export const fonts = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
  extrabold: "Inter-ExtraBold",
};

export const typography = {
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.extrabold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  amount: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};

export const MAX_FONT_SCALE = 2;
