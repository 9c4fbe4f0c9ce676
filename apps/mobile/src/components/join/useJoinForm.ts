import { MAX_DEVICE_NAME_LENGTH } from "@waypick/storage";
import {
  type AddressRefusal,
  JOIN_CODE_LENGTH,
  type JoinRefusal,
  parseHostAddress,
} from "@waypick/sync";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { usePlatform } from "../../platform";
import { type RootParamList, useRootNavigation } from "../../routes";
import { useServices } from "../../stores/servicesContext";
import { useTickValue } from "../common/useTickValue";

type JoinFields = { deviceName: string; address: string; code: string };

type JoinForm = {
  fields: JoinFields;
  /** Field errors show from a submit until the next edit. */
  deviceNameError: "empty" | "tooLong" | null;
  addressError: AddressRefusal | null;
  isCodeIncomplete: boolean;
  /** Why the last attempt failed. Editing a field clears it. */
  refusalReason: JoinRefusal["reason"] | null;
  /** 0 unless the host has blocked this device. */
  blockedSec: number;
  isConnecting: boolean;
  updateFields(changes: Partial<JoinFields>): void;
  submitForm(): Promise<void>;
};

function getDeviceNameError(deviceName: string): JoinForm["deviceNameError"] {
  if (deviceName === "") return "empty";
  return deviceName.length > MAX_DEVICE_NAME_LENGTH ? "tooLong" : null;
}

export function useJoinForm(params: RootParamList["Join"]): JoinForm {
  const { helperClient, settingsStore, getTimeMs } = useServices();
  const { haptics } = usePlatform();
  const navigation = useRootNavigation();
  const [fields, setFields] = useState<JoinFields>({
    deviceName: settingsStore.getState().deviceName,
    address: params.address ?? "",
    code: params.code ?? "",
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConnecting, setIsConnecting] = useState(false);
  const [refusalReason, setRefusalReason] = useState<JoinForm["refusalReason"]>(null);
  const [blockedUntil, setBlockedUntil] = useState(0);
  const blockedSec = useTickValue(() =>
    Math.max(0, Math.ceil((blockedUntil - getTimeMs()) / 1000)),
  );

  // A link can arrive while the form is open.
  useEffect(() => {
    setFields((current) => ({
      ...current,
      address: params.address || current.address,
      code: params.code || current.code,
    }));
    setRefusalReason(null);
  }, [params]);

  const deviceName = fields.deviceName.trim();
  const deviceNameError = getDeviceNameError(deviceName);
  const address = parseHostAddress(fields.address);
  const isCodeIncomplete = fields.code.length < JOIN_CODE_LENGTH;

  function showRefusal(refusal: JoinRefusal): void {
    haptics.play("warning");
    if (refusal.reason === "blocked") setBlockedUntil(getTimeMs() + refusal.retryInSec * 1000);
    else setRefusalReason(refusal.reason);
  }

  function openJoinedEvent(eventId: string): void {
    haptics.play("success");
    if (eventId === params.eventId) navigation.popTo("HelperTiming", { eventId });
    else navigation.replace("HelperSummary", { eventId });
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (isConnecting || blockedSec > 0) return;
    if (deviceNameError || !address.isOk || isCodeIncomplete) return;

    void settingsStore.getState().updateSettings({ deviceName });
    setRefusalReason(null);
    setIsConnecting(true);
    const result = await helperClient.joinEvent(address.value, fields.code);
    setIsConnecting(false);
    if (!navigation.isFocused()) return;
    if (result.isOk) openJoinedEvent(result.value.eventId);
    else showRefusal(result.refusal);
  }

  return {
    fields,
    deviceNameError: isSubmitted ? deviceNameError : null,
    addressError: isSubmitted && !address.isOk ? address.refusal : null,
    isCodeIncomplete: isSubmitted && isCodeIncomplete,
    refusalReason: blockedSec > 0 ? "blocked" : refusalReason,
    blockedSec,
    isConnecting,
    submitForm,
    updateFields(changes) {
      setFields({ ...fields, ...changes });
      setIsSubmitted(false);
      setRefusalReason(null);
    },
  };
}
