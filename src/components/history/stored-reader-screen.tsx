import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReaderScreen } from '@/components/reader/reader-screen';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { MessageView } from '@/components/ui/message-view';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton } from '@/components/ui/skeleton';
import { useStores } from '@/hooks/use-app-context';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useStoredRecord } from '@/hooks/use-stored-record';
import { useSubmitRequest } from '@/hooks/use-submit-request';
import { formatDateTime } from '@/lib/date-labels';
import type { Submission } from '@/lib/submission';
import { SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE } from '@/theme/typography';

import { DeleteSubmissionDialog } from './delete-submission-dialog';

function SubmissionToolbar({ submission }: { submission: Submission }): ReactNode {
  const { colors } = useAppTheme();
  const { deletion } = useStores();
  const goBack = useGoBack();
  const submitRequest = useSubmitRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAndLeave(): void {
    goBack();
    void deletion.deleteSubmission(submission);
  }

  return (
    <View style={styles.toolbar}>
      <AppText
        variant="footnote"
        isMuted
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.date}
      >
        {formatDateTime(new Date(submission.createdAt))}
      </AppText>
      <Button
        label="Run again"

        variant="text"
        isSmall
        onPress={() => submitRequest({ kind: 'rerun', userText: submission.text })}
      />
      <IconButton
        icon="trash"
        label="Delete this thought"
        color={colors.onSurfaceVariant}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteSubmissionDialog
        isOpen={isConfirming}
        onConfirm={deleteAndLeave}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

interface StoredReaderScreenProps {
  submissionId: string;
  initialIndex: number;
}

/** The read-only Reader of a submission in History. */
export function StoredReaderScreen({
  submissionId,
  initialIndex,
}: StoredReaderScreenProps): ReactNode {
  const { status, retry } = useStoredRecord(submissionId);
  const record = useAppStore('submission', (state) => state.recordsById[submissionId]);
  if (status === 'ready' && record) {
    return (
      <ReaderScreen
        record={record}
        initialIndex={initialIndex}
        isReadOnly
        toolbar={<SubmissionToolbar submission={record.submission} />}
      />
    );
  }
  return (
    <Screen testID="stored-reader-screen">
      <ScreenHeader title="History" exit="close" />
      <ScreenBody>
        {status === 'loading' && <Skeleton lineWidths={['100%', '92%', '60%']} />}
        {status === 'missing' && (
          <MessageView
            icon="history"
            title="This thought is not here"
            description="It may have been deleted."
          />
        )}
        {status === 'failed' && (
          <MessageView
            icon="warning"
            title="This thought could not be opened"
            description="Nothing has been changed or deleted."
          >
            <Button label="Try again" onPress={retry} />
          </MessageView>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.xs,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  date: { flex: 1 },
});
