import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePlatform } from "../../platform";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";

const RECHECK_DELAY_MS = 2000;

/** On iOS the first check opens the system prompt, and an unanswered prompt reads as denied. */
function useIsPermissionDenied(): boolean {
  const { localNetwork } = usePlatform();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    let isMounted = true;
    let recheckTimer: ReturnType<typeof setTimeout> | undefined;
    async function checkPermission(): Promise<void> {
      const permission = await localNetwork.checkPermission();
      if (!isMounted) return;
      setIsDenied(permission === "denied");
      if (permission === "denied") recheckTimer = setTimeout(checkPermission, RECHECK_DELAY_MS);
    }
    void checkPermission();
    return () => {
      isMounted = false;
      clearTimeout(recheckTimer);
    };
  }, [localNetwork]);

  return isDenied;
}

/** Mounting this requests the local network permission, so solo use must not render it. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation("hosting");
  const { localNetwork } = usePlatform();
  if (!useIsPermissionDenied()) return null;
  return (
    <Banner
      tone="danger"
      icon={ShieldAlert}
      title={t("permission.title")}
      message={t("permission.message")}
    >
      <Button
        variant="secondary"
        isCompact
        label={t("permission.openSettings")}
        onPress={() => void localNetwork.openSettings()}
      />
    </Banner>
  );
}
