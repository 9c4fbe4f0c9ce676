import {
  type AddressRefusal,
  formatHostAddress,
  type HelperSession,
  parseHostAddress,
} from "@waypick/sync";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "../common/Button";
import { PermissionBanner } from "../hosting/PermissionBanner";
import { HostAddressField } from "./HostAddressField";

/** Lets the operator retype the address of a host that discovery cannot find. */
export function ReconnectForm({ session }: { session: HelperSession }): ReactElement {
  const { t } = useTranslation("join");
  const hostAddress = useStore(session.store, (state) => state.hostAddress);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<AddressRefusal | null>(null);
  const addressText = typedText ?? formatHostAddress(hostAddress);

  function submitAddress(): void {
    const address = parseHostAddress(addressText);
    setRefusal(address.isOk ? null : address.refusal);
    if (address.isOk) void session.setHostAddress(address.value);
  }

  return (
    <>
      <PermissionBanner />
      <HostAddressField
        value={addressText}
        refusal={refusal}
        hint={t("connection.addressHint")}
        returnKeyType="go"
        onChangeText={setTypedText}
        onSubmitEditing={submitAddress}
      />
      <Button label={t("connection.reconnect")} onPress={submitAddress} />
    </>
  );
}
