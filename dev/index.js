import "@expo/metro-runtime";
import { registerRootComponent } from "expo";

import PhoneApp from "./simulator/PhoneApp";
import Workbench from "./simulator/Workbench";

const MIN_WORKBENCH_WIDTH = 820;

// react-native-web sizes Modals to the window, so the workbench shows the app in an iframe, which
// is narrow and therefore takes the PhoneApp branch.
registerRootComponent(window.innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : PhoneApp);
