import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/ui/section-card';
import { useStores } from '@/hooks/use-app-context';
import { useAppStore } from '@/hooks/use-app-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { groupHistoryRows, type HistoryItem, type HistoryRow } from '@/lib/history-rows';
import { SPACING } from '@/theme/sizes';

import { DeleteSubmissionDialog } from './delete-submission-dialog';
import { HistoryCard } from './history-card';

/** New rows belong at the top, in view, so the list must not hold its position when they arrive. */
const UNANCHORED_POSITION = { disabled: true };

export function HistoryList(): ReactNode {
  const { deletion } = useStores();
  const rows = useAppStore('history', (state) => state.rows);
  const loadNextPage = useAppStore('history', (state) => state.loadNextPage);
  const isReady = useAppStore('history', (state) => state.status === 'ready');
  const { formatGroup, formatDate } = useDateLabels();
  const [rowToDelete, setRowToDelete] = useState<HistoryRow | null>(null);
  // The list reports its end once per set of rows, possibly while a page is still loading.
  const [rowsAtEnd, setRowsAtEnd] = useState<HistoryRow[] | null>(null);
  useEffect(() => {
    if (isReady && rowsAtEnd === rows) void loadNextPage();
  }, [isReady, loadNextPage, rows, rowsAtEnd]);

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    return (
      <View style={styles.item}>
        {item.type === 'heading' ? (
          <SectionHeading title={item.title} />
        ) : (
          <HistoryCard
            row={item.row}
            dateLabel={formatDate(new Date(item.row.createdAt))}
            onDelete={setRowToDelete}
          />
        )}
      </View>
    );
  }

  function deleteRow(): void {
    if (rowToDelete)
      void deletion.deleteSubmission({
        id: rowToDelete.submissionId,
        createdAt: rowToDelete.createdAt,
      });
  }

  return (
    <>
      <FlashList
        testID="history-list"
        data={groupHistoryRows(rows, formatGroup)}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        onEndReached={() => setRowsAtEnd(rows)}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={UNANCHORED_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <DeleteSubmissionDialog
        isOpen={rowToDelete !== null}
        onConfirm={deleteRow}
        onClose={() => setRowToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
