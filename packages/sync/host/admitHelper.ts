import { createRefusal, createSuccess, type Result } from "@waypick/domain";
import type { RandomSource } from "@waypick/platform";

import type { HelperMessages } from "../protocol/messageSchemas";
import type { CodeRefusal, JoinCodeGuard } from "./joinCodeGuard";
import type { ServedEvent } from "./servedEvent";
import { createSessionToken, getTokenEventId } from "./sessionToken";

export type AdmissionContext = {
  hostId: string;
  random: RandomSource;
  joinCodeGuard: JoinCodeGuard;
  /** Resolves to null for a deleted or unreadable event. */
  getServedEvent(eventId: string): Promise<ServedEvent | null>;
};

export type AdmissionRefusal = CodeRefusal | { reason: "invalidToken" | "invalidMessage" };

type Admission = Result<{ event: ServedEvent; sessionToken: string }, AdmissionRefusal>;

/** Checks a join's token, or checks its code and issues a token. Token holders are not throttled. */
export async function admitHelper(
  { hostId, random, joinCodeGuard, getServedEvent }: AdmissionContext,
  { code, sessionToken, deviceId, deviceName }: HelperMessages["join"],
  remoteAddress: string,
): Promise<Admission> {
  if (deviceId === hostId) return createRefusal({ reason: "invalidMessage" });

  if (sessionToken !== null) {
    const eventId = getTokenEventId(sessionToken);
    const event = eventId === null ? null : await getServedEvent(eventId);
    return event?.devices.isTokenValid(deviceId, sessionToken)
      ? createSuccess({ event, sessionToken })
      : createRefusal({ reason: "invalidToken" });
  }

  if (code === null) return createRefusal({ reason: "invalidMessage" });
  const eventId = joinCodeGuard.verifyCode(code, remoteAddress);
  if (!eventId.isOk) return eventId;
  const event = await getServedEvent(eventId.value);
  if (!event) return createRefusal({ reason: "invalidCode" });

  const newToken = createSessionToken(eventId.value, random);
  await event.devices.addDevice({ id: deviceId, name: deviceName, sessionToken: newToken });
  // The teacher can remove the device, or delete the event, during that write.
  return event.devices.isTokenValid(deviceId, newToken)
    ? createSuccess({ event, sessionToken: newToken })
    : createRefusal({ reason: "invalidCode" });
}
