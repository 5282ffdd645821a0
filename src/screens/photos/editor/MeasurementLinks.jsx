import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Card, CardList } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { describeDimensions, getMeasurementTitle, listDimensions } from "../../../i18n/measurementText";
import { useFormat } from "../../../state/appContext";
import { spacing } from "../../../theme/tokens";

/** The measurements that a label can show. `onLink` gets `{ measurementId }`. */
export function LabelLinks({ annotation, measurements, onLink }) {
  const format = useFormat();
  return (
    <CardList>
      {measurements.map((measurement) => {
        const isLinked = measurement.id === annotation.measurementId;
        return (
          <Row
            key={measurement.id}
            role="radio"
            aria-checked={isLinked}
            title={getMeasurementTitle(measurement, format)}
            subtitle={describeDimensions(measurement, format)}
            leading={<Icon name={isLinked ? "checkmark-circle" : "link-outline"} size={22} color="accent" />}
            trailing={
              <Text variant="row" isFigure>
                {format.formatQuantity(measurement.quantity, measurement.unit)}
              </Text>
            }
            onPress={() => onLink({ measurementId: measurement.id })}
          />
        );
      })}
    </CardList>
  );
}

/** The dimensions that a line can show. `onLink` gets `{ measurementId, dimensionKey }`. */
export function DimensionLinks({ annotation, measurements, onLink }) {
  const format = useFormat();
  return measurements.map((measurement) => (
    <Card key={measurement.id} role="radiogroup" aria-label={getMeasurementTitle(measurement, format)}>
      <Text variant="row">{getMeasurementTitle(measurement, format)}</Text>
      <View style={styles.dimensions}>
        {listDimensions(measurement, format).map(({ key, name, text }) => {
          const isLinked = measurement.id === annotation.measurementId && key === annotation.dimensionKey;
          return (
            <Button
              key={key}
              role="radio"
              aria-checked={isLinked}
              label={`${name} ${text}`}
              icon={isLinked ? "checkmark" : undefined}
              variant={isLinked ? "primary" : "secondary"}
              isSmall
              style={styles.dimension}
              onPress={() => onLink({ measurementId: measurement.id, dimensionKey: key })}
            />
          );
        })}
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  dimensions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  dimension: { flexGrow: 1, maxWidth: "100%" },
});
