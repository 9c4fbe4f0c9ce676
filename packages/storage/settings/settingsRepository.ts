import { createTextSchema, deviceIdSchema } from "@waypick/domain";
import * as z from "zod/mini";

import { createValueRepository, type StorageContext, type ValueRepository } from "../common";

export const MAX_DEVICE_NAME_LENGTH = 40;
export const LANGUAGE_SETTINGS = ["system", "en", "fr"] as const;
export const APPEARANCE_SETTINGS = ["system", "light", "dark"] as const;

const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS),
  appearance: z.enum(APPEARANCE_SETTINGS),
  deviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createSettingsRepository(context: StorageContext): ValueRepository<Settings> {
  return createValueRepository(context, "settings", settingsSchema);
}

export function createDeviceIdRepository(context: StorageContext): ValueRepository<string> {
  return createValueRepository(context, "deviceId", deviceIdSchema);
}

export function createClockCorrectionRepository(context: StorageContext): ValueRepository<number> {
  return createValueRepository(context, "clockCorrectionMs", z.int());
}
