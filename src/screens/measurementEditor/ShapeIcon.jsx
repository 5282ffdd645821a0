import Svg, { Path } from "react-native-svg";
import { useColors } from "../../theme/useTheme";

const ICON_PATHS = {
  length: "M3 8v8M3 12h18M21 8v8",
  rectangle: "M3 5.5h18v13H3Z",
  perimeter: "M3 10V5.5h4M10.5 5.5h3M17 5.5h4V10M21 14v4.5h-4M13.5 18.5h-3M7 18.5H3V14",
  triangle: "M12 4.5 21.5 19.5h-19Z",
  trapezoid: "M7.5 5.5h9l5 13h-19Z",
  circle: "M3.5 12a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0Z",
  L: "M3 4h18v6H9v10H3Z",
  U: "M3 4h18v16h-5.5V9.5h-7V20H3Z",
};

/** `color` is a key of the theme's colours. */
export function ShapeIcon({ shape, color = "accent", size = 22 }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ICON_PATHS[shape]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
