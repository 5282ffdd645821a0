export const measurementRoutes = {
  Measurements: () => require("./MeasurementsScreen").MeasurementsScreen,
  MeasurementEditor: () => require("../measurementEditor/MeasurementEditorScreen").MeasurementEditorScreen,
};
