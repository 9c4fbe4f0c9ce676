import type { Clipboard, FilePicker, FileSharing } from "./files";
import type { KeyValueStorage } from "./keyValueStorage";
import type { HostDiscovery, LocalNetwork, TcpServer } from "./network";
import type {
  AppLifecycle,
  BackButton,
  Clock,
  DeepLinks,
  DeviceInfo,
  Haptics,
  RandomSource,
  WakeLock,
} from "./system";

/** Every device capability that the app uses. An entry point supplies all of them. */
export type Adapters = {
  storage: KeyValueStorage;
  clock: Clock;
  random: RandomSource;
  lifecycle: AppLifecycle;
  deviceInfo: DeviceInfo;
  haptics: Haptics;
  wakeLock: WakeLock;
  deepLinks: DeepLinks;
  backButton: BackButton;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  clipboard: Clipboard;
  tcpServer: TcpServer;
  hostDiscovery: HostDiscovery;
  localNetwork: LocalNetwork;
};
