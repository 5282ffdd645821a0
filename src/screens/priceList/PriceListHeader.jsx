import { useNavigation } from "@react-navigation/native";
import { exportPriceList } from "../../actions/exportPriceList";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { useShowMenu } from "../../components/modals/MenuModal";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useLayout } from "../../theme/useLayout";

export function PriceListHeader({ hasItems }) {
  const app = useApp();
  const { t } = app.format;
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const showMenu = useShowMenu();
  const [exportList, isExporting] = useAction(() => exportPriceList(app));

  const kitsButtonProps = {
    label: t("kits.title"),
    icon: "layers-outline",
    onPress: () => navigation.navigate("Kits"),
  };
  const menuItems = [
    hasItems && {
      icon: "trending-up-outline",
      label: t("priceAdjustment.title"),
      subtitle: t("priceAdjustment.menuHint"),
      onPress: () => navigation.navigate("PriceAdjustment"),
    },
    {
      icon: "download-outline",
      label: t("priceImport.title"),
      subtitle: t("priceImport.menuHint"),
      onPress: () => navigation.navigate("PriceImport"),
    },
    hasItems && {
      icon: "share-outline",
      label: t("priceFile.export"),
      subtitle: t("priceFile.exportHint"),
      onPress: exportList,
    },
  ];

  return (
    <Header title={t("priceList.title")} subtitle={isExporting && t("priceFile.exporting")}>
      {isNarrow ? <IconButton {...kitsButtonProps} /> : <Button {...kitsButtonProps} variant="plain" isSmall />}
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.more")}
        onPress={() => showMenu({ title: t("priceList.title"), items: menuItems })}
      />
    </Header>
  );
}
