import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MessageView } from '@/components/ui/message-view';
import { SectionCard } from '@/components/ui/section-card';
import { Skeleton } from '@/components/ui/skeleton';
import { useAppStore } from '@/hooks/use-app-store';
import { SPACING } from '@/theme/sizes';

export const READ_FAILURE_MESSAGE = {
  title: 'History could not be read',
  description: 'Nothing has been changed or deleted.',
};

function LoadingRows(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading history" style={styles.loadingRows}>
      {[0, 1, 2].map((index) => (
        <SectionCard key={index} style={styles.loadingRow}>
          <Skeleton lineWidths={['96%', '70%', '40%']} />
        </SectionCard>
      ))}
    </View>
  );
}

/** What History shows while it has no rows. */
export function HistoryPlaceholder(): ReactNode {
  const router = useRouter();
  const keepHistory = useAppStore('settings', (state) => state.settings.keepHistory);
  const status = useAppStore('history', (state) => state.status);
  const filter = useAppStore('history', (state) => state.filter);
  const loadFirstPage = useAppStore('history', (state) => state.loadFirstPage);

  if (!keepHistory) {
    return (
      <MessageView
        icon="history"
        title="History is off"
        description="Nothing you write is kept. You can turn it on in Settings."
      >
        <Button label="Open Settings" onPress={() => router.navigate('/settings')} />
      </MessageView>
    );
  }
  if (status === 'loading') return <LoadingRows />;
  if (status === 'failed') {
    return (
      <MessageView icon="warning" {...READ_FAILURE_MESSAGE}>
        <Button label="Try again" onPress={() => void loadFirstPage()} />
      </MessageView>
    );
  }
  if (filter.query.trim() !== '') {
    return (
      <MessageView
        icon="search"
        title="No matches"
        description={
          filter.isBookmarkedOnly
            ? 'None of your saved takes has those words.'
            : 'No thought or perspective has those words. Try fewer or different ones.'
        }
      />
    );
  }
  if (filter.isBookmarkedOnly) {
    return (
      <MessageView
        icon="bookmark"
        title="No saved takes yet"
        description="Tap the bookmark on a perspective to keep it here."
      />
    );
  }
  return (
    <MessageView icon="history" title="Nothing here yet. Your thoughts stay on this phone.">
      <Button label="Write a thought" icon="feather" onPress={() => router.navigate('/')} />
    </MessageView>
  );
}

const styles = StyleSheet.create({
  loadingRows: { gap: SPACING.md },
  loadingRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
