import type { RunnerDraft } from "@waypick/domain";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Card } from "../../common/Card";
import { EmptyState } from "../../common/EmptyState";
import { ListToolbar } from "../ListToolbar";
import { useSetupState } from "../setupStore";
import { PositionSheet } from "./PositionSheet";
import { RunnerListRow } from "./RunnerListRow";
import { RunnerSheet } from "./RunnerSheet";
import { useRunnerActions } from "./useRunnerActions";

export function RunnerListPane(): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const runners = useSetupState((state) => state.runners);
  const actions = useRunnerActions();
  const [isReordering, setIsReordering] = useState(false);
  const [editedRunner, setEditedRunner] = useState<RunnerDraft | null>(null);
  const [movedRunner, setMovedRunner] = useState<RunnerDraft | null>(null);

  return (
    <View className="flex-1 px-4 pb-1">
      <ListToolbar
        label={t("common:runnerCount", { count: runners.length })}
        rowCount={runners.length}
        isReordering={isReordering}
        onReorderingChange={setIsReordering}
        onSort={actions.sortRunners}
      />
      {runners.length === 0 ? (
        <Card className="flex-1">
          <EmptyState
            icon={Users}
            title={t("runners.emptyTitle")}
            message={t("runners.emptyMessage")}
          />
        </Card>
      ) : (
        <Card className="shrink">
          <FlatList
            data={runners}
            keyExtractor={(runner) => runner.id}
            initialNumToRender={16}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item, index }) => (
              <RunnerListRow
                runner={item}
                index={index}
                isLast={index === runners.length - 1}
                isReordering={isReordering}
                actions={actions}
                onEdit={setEditedRunner}
                onChoosePosition={setMovedRunner}
              />
            )}
          />
        </Card>
      )}
      {movedRunner && (
        <PositionSheet
          name={movedRunner.displayName}
          position={runners.indexOf(movedRunner) + 1}
          runnerCount={runners.length}
          onMove={(offset) => actions.moveRunner(movedRunner.id, offset)}
          onClose={() => setMovedRunner(null)}
        />
      )}
      {editedRunner && (
        <RunnerSheet
          runner={editedRunner}
          onSubmit={(fields) => actions.updateRunner({ ...editedRunner, ...fields })}
          onClose={() => setEditedRunner(null)}
        />
      )}
    </View>
  );
}
