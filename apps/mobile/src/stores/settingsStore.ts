import { MAX_DEVICE_NAME_LENGTH, type Settings, type ValueRepository } from "@waypick/storage";
import { createStore, type StoreApi } from "zustand/vanilla";

type SettingsState = Settings & {
  updateSettings(changes: Partial<Settings>): Promise<void>;
};

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore(
  repository: ValueRepository<Settings>,
  defaultDeviceName: string,
): Promise<SettingsStore> {
  const settings = (await repository.load()) ?? {
    language: "system",
    appearance: "system",
    deviceName: defaultDeviceName.slice(0, MAX_DEVICE_NAME_LENGTH),
  };

  return createStore<SettingsState>((set, get) => ({
    ...settings,
    updateSettings(changes) {
      set(changes);
      const { language, appearance, deviceName } = get();
      return repository.save({ language, appearance, deviceName });
    },
  }));
}
