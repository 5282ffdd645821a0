import { ScrollView, StyleSheet, View } from "react-native";
import { OptionCard } from "../../components/OptionCard";
import { SectionHeader } from "../../components/Section";
import { useFormat } from "../../state/appContext";
import { spacing } from "../../theme/tokens";
import { useLayout } from "../../theme/useLayout";

/** One scrolling row of kits, so that any number of them leaves the items in view. */
export function KitStrip({ kits, onSelect }) {
  const { t } = useFormat();
  const { isStacked } = useLayout();
  return (
    <View>
      <SectionHeader title={t("kits.title")} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {kits.map((kit) => (
          <OptionCard
            key={kit.id}
            icon="layers-outline"
            tone="purple"
            title={kit.name}
            subtitle={t("priceList.itemCount", { count: kit.items.length })}
            style={[styles.card, isStacked && styles.wideCard]}
            onPress={() => onSelect(kit)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  // A shadow would be cut off at the edges of the scroll view.
  card: { width: 236, boxShadow: [] },
  wideCard: { width: 280 },
});
