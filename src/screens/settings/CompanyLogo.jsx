import { Image, StyleSheet } from "react-native";
import { IconTile } from "../../components/IconTile";
import { useApp } from "../../state/appContext";
import { lightColors } from "../../theme/colors";
import { radii } from "../../theme/tokens";

const LOGO_SIZE = 56;

/** The image at the files service path `sourcePath`, or a tile with `fallbackIcon` if that is null. */
export function CompanyLogo({ sourcePath, fallbackIcon }) {
  const { services, format } = useApp();
  if (sourcePath === null) return <IconTile icon={fallbackIcon} size={LOGO_SIZE} />;
  return (
    <Image
      alt={format.t("company.logo")}
      source={{ uri: services.files.getUri(sourcePath) }}
      resizeMode="contain"
      style={styles.logo}
    />
  );
}

const styles = StyleSheet.create({
  // White in both themes, like the page that the logo is printed on.
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: radii.field, backgroundColor: lightColors.raised },
});
