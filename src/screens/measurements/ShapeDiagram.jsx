import Svg, { G, Path, Rect, Text as SvgText } from "react-native-svg";
import { layoutShapeDiagram } from "../../domain/shapeDiagram";
import { fonts, radii } from "../../theme/tokens";
import { useColors } from "../../theme/useTheme";

// The distance from the centre of a line of digits to its baseline, in multiples of the font size.
const BASELINE_OFFSET = 0.36;

function DimensionLabel({ label, fontSize, fill, textColor }) {
  const { text, x, y, width, height } = label;
  return (
    <G>
      <Rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={radii.chip} fill={fill} />
      <SvgText
        x={x}
        y={y + fontSize * BASELINE_OFFSET}
        fill={textColor}
        fontFamily={fonts.bold}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {text}
      </SvgText>
    </G>
  );
}

/** Draws `measurement` to proportion. `labels` maps dimension keys to text, and `activeKey` is highlighted. */
export function ShapeDiagram({
  measurement,
  width,
  height,
  labels,
  fontSize,
  activeKey,
  invalidKeys = [],
  strokeWidth,
}) {
  const colors = useColors();
  const layout = layoutShapeDiagram(measurement, { width, height, labels, fontSize });

  const dashedStroke = { stroke: colors.accent, strokeWidth: strokeWidth / 2, strokeDasharray: "4 3" };

  function getDimensionColors(key) {
    if (invalidKeys.includes(key)) return { line: colors.danger, fill: colors.dangerFill, text: colors.onFill };
    if (key === activeKey) return { line: colors.accent, fill: colors.accentFill, text: colors.onFill };
    return { line: colors.textSecondary, fill: colors.tones.neutral.text, text: colors.card };
  }

  return (
    <Svg width={width} height={height}>
      <Path
        d={layout.outlinePath}
        fill={layout.isFilled ? colors.accentFill : "none"}
        fillOpacity={0.16}
        stroke={colors.accent}
        strokeWidth={layout.isFilled ? strokeWidth : strokeWidth * 1.75}
        strokeLinejoin="round"
      />
      {layout.guidePath !== "" && <Path d={layout.guidePath} {...dashedStroke} />}
      {layout.openingPath !== "" && <Path d={layout.openingPath} fill={colors.card} {...dashedStroke} />}
      {layout.dimensions.map(({ key, linePath }) => (
        <Path key={key} d={linePath} stroke={getDimensionColors(key).line} strokeWidth={key === activeKey ? 2 : 1} />
      ))}
      {layout.dimensions.map(({ key, label }) => {
        const { fill, text } = getDimensionColors(key);
        return <DimensionLabel key={key} label={label} fontSize={layout.fontSize} fill={fill} textColor={text} />;
      })}
    </Svg>
  );
}
