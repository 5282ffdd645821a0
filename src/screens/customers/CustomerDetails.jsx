import { StyleSheet, View } from "react-native";
import { callCustomer, openCustomerChat } from "../../actions/customers";
import { Button, BUTTON_GROW, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { Avatar } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { useApp } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";
import { DetailLine } from "./DetailLine";

export function CustomerDetails({ customer, onEdit }) {
  const app = useApp();
  const { t } = app.format;
  const { isTextOnly } = useLayout();
  const [dialPhone] = useAction(() => callCustomer(app, customer));
  const [openChat] = useAction(() => openCustomerChat(app, customer));
  const buttonProps = { variant: "secondary", isSmall: true, style: BUTTON_GROW };

  return (
    <Card>
      <View style={styles.identity}>
        {!isTextOnly && <Avatar name={customer.name} size={56} />}
        <View style={styles.names}>
          <Text variant="heading">{customer.name}</Text>
          <Text color="textSecondary" isFigure selectable>
            {customer.phone || t("customer.noPhone")}
          </Text>
        </View>
      </View>
      <ButtonRow>
        {customer.phone ? (
          <>
            <Button icon="call-outline" label={t("customer.call")} onPress={dialPhone} {...buttonProps} />
            <Button icon="logo-whatsapp" label={t("customer.whatsApp")} onPress={openChat} {...buttonProps} />
          </>
        ) : (
          <Button icon="call-outline" label={t("customer.addPhone")} onPress={onEdit} {...buttonProps} />
        )}
      </ButtonRow>
      <DetailLine icon="location-outline" label={t("customer.address")} text={customer.address} />
      <DetailLine icon="reader-outline" label={t("customer.note")} text={customer.note} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  names: { flex: 1, gap: 2 },
});
