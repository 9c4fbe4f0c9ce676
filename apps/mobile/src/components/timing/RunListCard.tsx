import type { BoardRun } from "@waypick/domain";
import type { ReactElement } from "react";
import { FlatList, type ListRenderItem, View } from "react-native";

import { Card } from "../common/Card";
import { Text } from "../common/Text";
import type { BoardView } from "./boardView";

/** `onEditRun` is undefined on a helper's device. */
export type EditRunProps = { onEditRun: ((runId: string) => void) | undefined };

export type RunListProps = EditRunProps & { view: BoardView };

type RunListCardProps = {
  title: string;
  caption?: string;
  emptyMessage: string;
  boardRuns: readonly BoardRun[];
  renderItem: ListRenderItem<BoardRun>;
  initialRowCount: number;
  className: string;
};

const getRunId = ({ run }: BoardRun): string => run.id;

export function RunListCard(props: RunListCardProps): ReactElement {
  const { title, caption, emptyMessage, boardRuns, renderItem, initialRowCount, className } = props;
  return (
    <Card role="region" aria-label={title} className={className}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-3.5 pt-3 pb-1">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        {caption !== undefined && boardRuns.length > 0 && (
          <Text size="small" color="secondary">
            {caption}
          </Text>
        )}
      </View>
      {boardRuns.length === 0 ? (
        <View className="flex-1 justify-center px-6 pb-6">
          <Text size="small" color="secondary" className="text-center">
            {emptyMessage}
          </Text>
        </View>
      ) : (
        <FlatList
          data={boardRuns}
          renderItem={renderItem}
          keyExtractor={getRunId}
          initialNumToRender={initialRowCount}
          windowSize={2}
          tabIndex={0}
          contentContainerClassName="px-3.5"
        />
      )}
    </Card>
  );
}
