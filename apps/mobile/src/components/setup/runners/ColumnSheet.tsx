import {
  assignColumnRole,
  type ColumnMapping,
  type ColumnRole,
  getColumnRole,
  type Paste,
  parseRunnerList,
} from "@waypick/domain";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../common/Banner";
import { Button } from "../../common/Button";
import { SegmentedControl } from "../../common/SegmentedControl";
import { Sheet } from "../../common/Sheet";
import { Text } from "../../common/Text";

const ROLES: ColumnRole[] = ["name", "firstName", "lastName", "group"];

type ColumnSheetProps = {
  paste: Paste;
  onConfirm: (mapping: ColumnMapping) => void;
  onClose: () => void;
};

export function ColumnSheet({ paste, onConfirm, onClose }: ColumnSheetProps): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const [mapping, setMapping] = useState(paste.list.mapping);
  const [firstRow] = parseRunnerList(paste.text, mapping).rows;
  const columns = paste.list.columns.map((column, index) => ({
    index,
    title: column.header ?? t("columns.numbered", { number: index + 1 }),
    samples: column.samples.join(", "),
  }));
  const options = [
    ...ROLES.map((role) => ({ value: role, label: t(`columns.roles.${role}`) })),
    { value: null, label: t("columns.ignore") },
  ];

  return (
    <Sheet
      title={t("columns.title")}
      onClose={onClose}
      footer={
        <>
          {firstRow ? (
            <Text aria-live="polite" weight="medium" numberOfLines={2} className="py-1 text-center">
              {t("columns.example", {
                runner: `${firstRow.displayName} · ${firstRow.group ?? t("common:noGroup")}`,
              })}
            </Text>
          ) : (
            <Banner tone="danger" message={t("columns.noName")} />
          )}
          <Button
            label={t("columns.confirm")}
            isDisabled={!firstRow}
            onPress={() => onConfirm(mapping)}
          />
        </>
      }
    >
      <Text size="small" color="secondary">
        {t("columns.subtitle")}
      </Text>
      {columns.map(({ index, title, samples }) => (
        <View key={index} className="gap-2 border-border border-t pt-3">
          <View>
            <Text weight="semibold" numberOfLines={1}>
              {title}
            </Text>
            <Text size="small" color="secondary" numberOfLines={1}>
              {samples}
            </Text>
          </View>
          <SegmentedControl
            label={title}
            options={options}
            value={getColumnRole(mapping, index)}
            onChange={(role) => setMapping(assignColumnRole(mapping, index, role))}
          />
        </View>
      ))}
    </Sheet>
  );
}
