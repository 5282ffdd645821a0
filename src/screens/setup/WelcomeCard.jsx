import { View } from "react-native";
import Svg, { Path, Rect, Text as SvgText } from "react-native-svg";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { useFormat } from "../../state/appContext";
import { lightColors } from "../../theme/colors";
import { fonts, radii, sizes, spacing } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";

const TAPE = { height: 40, color: "#FFD257", markColor: lightColors.text, tickSpacing: 6, leftInset: 20 };
const TICKS = Array.from({ length: Math.ceil(sizes.maxContentWidth / TAPE.tickSpacing) }, (_, index) => index);

const getTickX = (tick) => TAPE.leftInset + tick * TAPE.tickSpacing;

function getTickLength(tick) {
  if (tick % 10 === 0) return 16;
  return tick % 5 === 0 ? 12 : 7;
}

const TICKS_PATH = TICKS.map((tick) => `M${getTickX(tick)} 0v${getTickLength(tick)}`).join("");

function MeasuringTape() {
  return (
    <Svg aria-hidden width="100%" height={TAPE.height}>
      <Rect width="100%" height={TAPE.height} fill={TAPE.color} />
      <Path d={TICKS_PATH} stroke={TAPE.markColor} strokeWidth={1} />
      {TICKS.filter((tick) => tick % 10 === 0).map((tick) => (
        <SvgText
          key={tick}
          x={getTickX(tick)}
          y={31}
          fill={TAPE.markColor}
          fontFamily={fonts.bold}
          fontSize={12}
          textAnchor="middle"
        >
          {tick}
        </SvgText>
      ))}
    </Svg>
  );
}

export function WelcomeCard() {
  const styles = useStyles();
  const { t } = useFormat();
  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <Text variant="title" color="onFill" role="heading" maxFontSizeMultiplier={1.3}>
          {t("setup.welcome")}
        </Text>
        <Text color="onFill">{t("setup.tagline")}</Text>
        <View style={styles.privacy}>
          <Icon name="lock-closed" size={14} color="onFill" isInline />
          <Text variant="secondary" color="onFill" style={styles.privacyText}>
            {t("setup.privacy")}
          </Text>
        </View>
      </View>
      <MeasuringTape />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { marginTop: spacing.sm, borderRadius: radii.sheet, overflow: "hidden", backgroundColor: colors.accentFill },
  text: { gap: spacing.sm, padding: 20 },
  privacy: { flexDirection: "row", alignItems: "center", gap: 6 },
  privacyText: { flex: 1 },
}));
