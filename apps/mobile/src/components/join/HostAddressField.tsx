import type { AddressRefusal } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "../common/TextField";

type HostAddressFieldProps = {
  value: string;
  refusal: AddressRefusal | null;
  hint?: string;
  returnKeyType: "next" | "go";
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
};

export function HostAddressField({ refusal, ...fieldProps }: HostAddressFieldProps): ReactElement {
  const { t } = useTranslation("join");
  return (
    <TextField
      label={t("address.label")}
      placeholder={t("address.placeholder")}
      error={refusal && t(`address.${refusal}`)}
      // A number pad has no colon for the port. Android shows its full keyboard for this type.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
