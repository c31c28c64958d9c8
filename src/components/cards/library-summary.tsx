import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLibrary } from '../../hooks/use-library';
import { useMessages } from '../../hooks/use-settings';
import { useTask } from '../../hooks/use-task';
import { spacing, touchTarget } from '../../theme/spacing';
import { showAllCards } from '../../use-cases/cards/hide-card';
import { ActionButton } from '../ui/action-button';
import { Notice, ProblemNotice } from '../ui/notice';
import { ParentText } from '../ui/parent-text';

/** The line above the grid: how many cards it lists, and how many are hidden in all decks. */
export function LibrarySummary({ listedCount }: { listedCount: number }): ReactElement {
  const { cards } = useMessages();
  const { problem, runTask } = useTask();
  const unreadableCount = useLibrary((library) => library.unreadableCardCount);
  const hiddenCount = useLibrary(
    ({ hiddenCardIds, cardsById }) => [...hiddenCardIds].filter((id) => cardsById.has(id)).length,
  );

  return (
    <View>
      {unreadableCount > 0 && (
        <Notice tone="warning" message={cards.formatUnreadableCount(unreadableCount)} />
      )}
      <ProblemNotice problem={problem} />
      <View style={styles.row}>
        <ParentText variant="caption" style={styles.count}>
          {hiddenCount > 0
            ? cards.formatHiddenCount(hiddenCount)
            : cards.formatResultCount(listedCount)}
        </ParentText>
        {hiddenCount > 0 && (
          <ActionButton
            variant="text"
            label={cards.showAll}
            onPress={() => {
              runTask(showAllCards);
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: touchTarget.parent,
    paddingHorizontal: spacing.xs,
  },
  count: { flex: 1 },
});
