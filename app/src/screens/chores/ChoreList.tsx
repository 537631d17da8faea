import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import type { ChoreType } from '@/api/generated/api.schemas';
import { RowGroupItem } from '@/components/RowGroupItem';
import { screenContentStyle } from '@/components/Screen';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useAgreements } from '@/hooks/useAgreements';
import { useToday } from '@/hooks/useToday';
import { radii } from '@/theme';

import { ChoreRow } from './ChoreRow';
import { DragHandle } from './DragHandle';
import { useChoreOrder } from './useChoreOrder';

interface ChoreListProps {
  choreTypes: ChoreType[];
  header: ReactElement;
  /** Stands in for the rows while there are none. */
  placeholder: ReactElement;
  footer: ReactElement | undefined;
  onOpen: (choreTypeId: string) => void;
  onRefresh: () => Promise<unknown>;
}

/** Confines the drag gesture to the handles' column, so that the rest scrolls and pulls to refresh. */
const dragArea = { right: 0, width: 72 };

/** The screen's scrolling list, whose rows move by their handle or by a screen reader's actions. */
export function ChoreList(props: ChoreListProps): ReactNode {
  const { header, placeholder, footer, onOpen, onRefresh } = props;
  const { choreTypes, saveOrder, moveChoreType } = useChoreOrder(props.choreTypes);
  const { waiting } = useAgreements();
  const today = useToday();
  const refreshControl = useRefreshControl(onRefresh, { isInGestureList: true });
  const [isDragging, setIsDragging] = useState(false);
  // The list is gesture-handler's, whose scroll gesture would otherwise take over a fast drag.
  const scrollGestureProps = { enabled: !isDragging };

  function handleDragBegin(): void {
    setIsDragging(true);
    void impactAsync(ImpactFeedbackStyle.Medium);
  }

  function handleDragEnd({ data, from, to }: DragEndParams<ChoreType>): void {
    setIsDragging(false);
    if (from !== to) saveOrder(data);
  }

  function renderRow({ item, drag, isActive }: RenderItemParams<ChoreType>): ReactNode {
    const index = choreTypes.indexOf(item);
    const isFirst = index === 0;
    const isLast = index === choreTypes.length - 1;
    return (
      <RowGroupItem
        isFirst={isFirst || isActive}
        isLast={isLast || isActive}
        testID={isActive ? 'lifted-chore' : undefined}
        style={isActive && styles.lifted}
      >
        <ChoreRow
          choreType={item}
          today={today}
          isWaiting={waiting.some(({ choreTypeId }) => choreTypeId === item.id)}
          handle={<DragHandle onDrag={drag} />}
          onPress={() => onOpen(item.id)}
          onMoveUp={isFirst ? undefined : () => moveChoreType(item, index - 1)}
          onMoveDown={isLast ? undefined : () => moveChoreType(item, index + 1)}
        />
      </RowGroupItem>
    );
  }

  return (
    <DraggableFlatList
      testID="chore-list"
      data={choreTypes}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      initialNumToRender={15}
      windowSize={5}
      activationDistance={5}
      dragHitSlop={dragArea}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => void selectionAsync()}
      onDragEnd={handleDragEnd}
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={[screenContentStyle, styles.content]}
      {...scrollGestureProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 0 },
  lifted: { borderRadius: radii.card, boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)' },
});
