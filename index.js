import { registerRootComponent } from "expo";
import { App } from "./App";
import { services } from "./src/services";

registerRootComponent(() => <App services={services} />);
