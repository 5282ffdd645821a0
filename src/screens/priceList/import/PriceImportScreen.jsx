import { BottomBar } from "../../../components/BottomBar";
import { Button } from "../../../components/Button";
import { CardList } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { Header } from "../../../components/Header";
import { IconTile } from "../../../components/IconTile";
import { ProgressBar } from "../../../components/ProgressBar";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useFormat } from "../../../state/appContext";
import { describeError } from "../../../state/toasts";
import { ImportPreview } from "./ImportPreview";
import { usePriceImport } from "./usePriceImport";

const TIP_ICONS = { columns: "grid-outline", matching: "sync-outline", preview: "eye-outline" };

function Introduction() {
  const { t } = useFormat();
  return (
    <>
      <EmptyState icon="download-outline" title={t("priceImport.introTitle")} message={t("priceImport.introMessage")} />
      <CardList>
        {Object.entries(TIP_ICONS).map(([name, icon]) => (
          <Row
            key={name}
            title={t(`priceImport.tipTitles.${name}`)}
            subtitle={t(`priceImport.tips.${name}`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </CardList>
    </>
  );
}

function ReadFailure({ error }) {
  const { t } = useFormat();
  const { title: cause } = describeError(error, t);
  return <EmptyState icon="alert-circle-outline" tone="danger" title={t("priceImport.failed")} message={cause} />;
}

export function PriceImportScreen() {
  const { t } = useFormat();
  const priceImport = usePriceImport();
  const { preview, progress, error } = priceImport;
  if (preview) return <ImportPreview priceImport={priceImport} />;

  const isReading = progress !== null;
  const buttonProps = isReading
    ? { label: t("common.cancel"), variant: "secondary", onPress: priceImport.cancelReading }
    : {
        label: error ? t("priceImport.chooseAnotherFile") : t("priceImport.chooseFile"),
        icon: "folder-open-outline",
        onPress: priceImport.chooseFile,
      };
  return (
    <Screen
      header={<Header title={t("priceImport.title")} />}
      footer={
        <BottomBar>
          <Button {...buttonProps} />
        </BottomBar>
      }
    >
      {isReading && (
        <EmptyState icon="document-text-outline" title={t("priceImport.reading")}>
          <ProgressBar label={t("priceImport.reading")} progress={progress} />
        </EmptyState>
      )}
      {!isReading && (error ? <ReadFailure error={error} /> : <Introduction />)}
    </Screen>
  );
}
