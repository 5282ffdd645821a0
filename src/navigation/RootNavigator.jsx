import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { backupRoutes } from "../screens/backup/routes";
import { customerRoutes } from "../screens/customers/routes";
import { documentRoutes } from "../screens/documents/routes";
import { homeRoutes } from "../screens/home/routes";
import { jobRoutes } from "../screens/jobs/routes";
import { measurementRoutes } from "../screens/measurements/routes";
import { photoRoutes } from "../screens/photos/routes";
import { priceListRoutes } from "../screens/priceList/routes";
import { quoteEditorRoutes } from "../screens/quoteEditor/routes";
import { quoteRoutes } from "../screens/quotes/routes";
import { settingsRoutes } from "../screens/settings/routes";
import { setupRoutes } from "../screens/setup/routes";
import { useSettings } from "../state/appContext";
import { getRecordId } from "../state/recordRoutes";

const Stack = createNativeStackNavigator();

// Each route maps to a function that requires its screen, so a screen's code is evaluated when it first opens.
const MAIN_ROUTES = {
  ...homeRoutes,
  ...quoteRoutes,
  ...quoteEditorRoutes,
  ...documentRoutes,
  ...customerRoutes,
  ...jobRoutes,
  ...measurementRoutes,
  ...photoRoutes,
  ...priceListRoutes,
  ...settingsRoutes,
  ...backupRoutes,
};

const SCREEN_OPTIONS = { headerShown: false };

export function RootNavigator() {
  const isSetUp = useSettings((settings) => settings.tradeCode !== null);
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {Object.entries(isSetUp ? MAIN_ROUTES : setupRoutes).map(([name, getComponent]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          getId={({ params }) => getRecordId(name, params)}
        />
      ))}
    </Stack.Navigator>
  );
}
