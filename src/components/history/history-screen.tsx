import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { KeyboardScreen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useStores } from '@/hooks/use-app-context';
import { useAppStore } from '@/hooks/use-app-store';
import { formatCount } from '@/lib/format';
import { SPACING } from '@/theme/sizes';

import { HistoryFilters } from './history-filters';
import { HistoryList } from './history-list';
import { HistoryPlaceholder, READ_FAILURE_MESSAGE } from './history-placeholder';

function DeleteAllButton(): ReactNode {
  const { deletion } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Delete all" variant="text" isSmall onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete all history?"
        description="Every thought and saved take will be erased from this phone. This cannot be undone."
        confirmLabel="Delete everything"
        onConfirm={() => void deletion.deleteAllSubmissions()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ReadProblemNotice(): ReactNode {
  const { status, rows, unreadableCount, loadFirstPage } = useAppStore('history', (state) => state);
  const hasLaterPageFailed = status === 'failed' && rows.length > 0;
  if (!hasLaterPageFailed && unreadableCount === 0) return null;
  return (
    <View style={styles.notice}>
      {hasLaterPageFailed ? (
        <Notice
          {...READ_FAILURE_MESSAGE}
          action={{ label: 'Try again', onPress: () => void loadFirstPage() }}
        />
      ) : (
        <Notice
          title={`${formatCount(unreadableCount, 'thought')} could not be opened`}
          description="Nothing has been deleted, and the rest of your history is fine."
        />
      )}
    </View>
  );
}

export function HistoryScreen(): ReactNode {
  const { history } = useStores();
  const hasRows = useAppStore('history', (state) => state.rows.length > 0);
  const isReady = useAppStore('history', (state) => state.status === 'ready');
  const hasSubmissions = useAppStore('history', (state) => state.hasSubmissions);

  useEffect(() => {
    void history.getState().loadFirstPage();
  }, [history]);
  useEffect(() => {
    // A page can be unreadable throughout, and an empty list never reaches its end.
    if (isReady && !hasRows) void history.getState().loadNextPage();
  }, [hasRows, history, isReady]);

  return (
    <KeyboardScreen testID="history-screen">
      <ScreenHeader title="History">{hasSubmissions && <DeleteAllButton />}</ScreenHeader>
      {hasSubmissions && <HistoryFilters />}
      <ReadProblemNotice />
      {hasRows ? (
        <HistoryList />
      ) : (
        <ScreenBody isAboveTabBar>
          <HistoryPlaceholder />
        </ScreenBody>
      )}
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
