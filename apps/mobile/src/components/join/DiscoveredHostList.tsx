import { formatHostAddress, parseHostAddress } from "@waypick/sync";
import Search from "lucide-react-native/icons/search";
import Tablet from "lucide-react-native/icons/tablet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";

import { useThemeColors } from "../../theme/ThemeProvider";
import { Icon } from "../common/Icon";
import { RadioIndicator } from "../common/RadioIndicator";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { useDiscoveredHosts } from "./useDiscoveredHosts";

type DiscoveredHostListProps = { addressText: string; onSelect: (addressText: string) => void };

export function DiscoveredHostList({
  addressText,
  onSelect,
}: DiscoveredHostListProps): ReactElement {
  const { t } = useTranslation("join");
  const colors = useThemeColors();
  const { hosts, isSearching } = useDiscoveredHosts();
  const typedAddress = parseHostAddress(addressText);
  const selectedAddress = typedAddress.isOk ? formatHostAddress(typedAddress.value) : null;

  return (
    <View className="gap-2">
      <SectionLabel>{t("discovery.title")}</SectionLabel>
      {hosts.length === 0 ? (
        <View
          aria-live="polite"
          className="min-h-17 flex-row items-center gap-3 rounded-card border border-border-strong border-dashed px-3.5 py-2"
        >
          {isSearching ? (
            <ActivityIndicator color={colors.secondary} aria-hidden />
          ) : (
            <Icon glyph={Search} color="secondary" />
          )}
          <Text size="small" color="secondary" className="flex-1">
            {t(isSearching ? "discovery.searching" : "discovery.none")}
          </Text>
        </View>
      ) : (
        <View role="radiogroup" aria-label={t("discovery.title")} className="gap-2">
          {hosts.map(({ hostId, eventName, address: host, port }) => {
            const address = formatHostAddress({ host, port });
            const isSelected = address === selectedAddress;
            return (
              <Pressable
                key={hostId}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(address)}
                className={`min-h-17 flex-row items-center gap-3 rounded-card border-2 bg-surface px-3 py-2 active:opacity-70 ${isSelected ? "border-accent" : "border-border"}`}
              >
                <Icon glyph={Tablet} size={22} />
                <View className="flex-1">
                  <Text size="heading" weight="semibold" numberOfLines={2}>
                    {eventName}
                  </Text>
                  <Text size="small" color="secondary">
                    {address}
                  </Text>
                </View>
                <RadioIndicator isSelected={isSelected} />
              </Pressable>
            );
          })}
        </View>
      )}
    </View>
  );
}
