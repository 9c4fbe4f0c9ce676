import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { useWindowDimensions } from "react-native";

import { App } from "./src/App";
import { clipboard } from "./src/adapters/clipboard";
import { deviceInfo } from "./src/adapters/deviceInfo";
import { filePicker } from "./src/adapters/filePicker";
import { createFileSharing } from "./src/adapters/fileSharing";
import { haptics } from "./src/adapters/haptics";
import { createHostDiscovery } from "./src/adapters/hostDiscovery";
import { createLocalNetwork } from "./src/adapters/localNetwork";
import { NativeDatePicker } from "./src/adapters/NativeDatePicker";
import { NativeStackView } from "./src/adapters/NativeStackView";
import { random } from "./src/adapters/random";
import { backButton, clock, deepLinks, lifecycle } from "./src/adapters/system";
import { createTcpServer } from "./src/adapters/tcpServer";
import { wakeLock } from "./src/adapters/wakeLock";
import type { Platform } from "./src/platform";

const platform: Platform = {
  storage: AsyncStorage,
  clock,
  random,
  lifecycle,
  deviceInfo,
  haptics,
  wakeLock,
  deepLinks,
  backButton,
  fileSharing: createFileSharing(),
  filePicker,
  clipboard,
  tcpServer: createTcpServer(),
  hostDiscovery: createHostDiscovery(),
  localNetwork: createLocalNetwork(),
  DatePicker: NativeDatePicker,
  StackView: NativeStackView,
  useFontScale: () => useWindowDimensions().fontScale,
};

registerRootComponent(() => <App platform={platform} />);
