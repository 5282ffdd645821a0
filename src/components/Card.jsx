import { Children, Fragment } from "react";
import { View } from "react-native";
import { radii, shadows, spacing } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { Touchable } from "./Touchable";

/** A padded surface, which is a button if it has `onPress`. */
export function Card({ onPress, isWarning, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, isWarning && styles.warning, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between them. */
export function CardList({ isWarning, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped, isWarning && styles.warning, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a card that a virtualized list draws in pieces. */
export function CardCell({ isFirst, isLast, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, styles.clipped, isFirst && styles.firstCell, isLast && styles.lastCell, style]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: "hidden" },
  warning: { backgroundColor: colors.warningCard, borderColor: colors.tones.warning.fill },
  divider: { height: 1, backgroundColor: colors.divider },
  cell: { backgroundColor: colors.card },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
