import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModelErrorNotice } from '@/components/model/model-error-notice';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { Perspective, PerspectiveError } from '@/lib/submission';
import { SPACING } from '@/theme/sizes';

import { useCardSizes } from './card-sizes';
import type { PagingActions } from './paging-actions';

const FAILURE_MESSAGES: Record<PerspectiveError, string> = {
  timeout: 'This voice took too long to answer.',
  emptyOutput: 'This voice could not find its words.',
  engineError: 'This voice lost its train of thought.',
  unsafeOutput: 'This take came out wrong, so it was held back. You did nothing wrong.',
  interrupted: 'This take is unfinished. It was stopped before the voice could answer.',
};

export function getFailureMessage({ error }: Perspective): string {
  return FAILURE_MESSAGES[error ?? 'engineError'];
}

/** The only component that subscribes to the streaming text. */
function StreamingText(): ReactNode {
  const { colors } = useAppTheme();
  const { textVariant } = useCardSizes();
  const text = useAppStore('submission', (state) => state.streamingText);
  return (
    <>
      {text !== '' && (
        <AppText variant={textVariant} testID="streaming-text">
          {text}
          <AppText aria-hidden variant={textVariant} color={colors.primary}>
            {'\u00A0|'}
          </AppText>
        </AppText>
      )}
      <Skeleton lineWidths={['94%', '86%', '52%']} />
    </>
  );
}

function Placeholder({ canRetryLoad }: { canRetryLoad: boolean }): ReactNode {
  const hasModelFailed = useAppStore('model', (state) => state.status === 'failed');
  if (hasModelFailed && canRetryLoad) return <ModelErrorNotice isEmbedded />;
  return <Skeleton lineWidths={['100%', '92%', '97%', '86%', '52%']} />;
}

interface PerspectiveBodyProps {
  perspective: Perspective;
  isCurrent: boolean;
  isReadOnly: boolean;
  pagingActions: PagingActions;
}

export function PerspectiveBody({
  perspective,
  isCurrent,
  isReadOnly,
  pagingActions,
}: PerspectiveBodyProps): ReactNode {
  const retryPerspective = useAppStore('submission', (state) => state.retryPerspective);
  const { textVariant } = useCardSizes();
  switch (perspective.status) {
    case 'pending':
      return <Placeholder canRetryLoad={isCurrent && !isReadOnly} />;
    case 'generating':
      return <StreamingText />;
    case 'done':
      return (
        <View accessible {...pagingActions}>
          <AppText variant={textVariant} testID="perspective-text">
            {perspective.text}
          </AppText>
        </View>
      );
    case 'failed':
      return (
        <View style={styles.failure}>
          <AppText variant="lead" isMuted isCentered>
            {getFailureMessage(perspective)}
          </AppText>
          {!isReadOnly && (
            <Button
              label="Retry"
              icon="retry"
              variant="outlined"
              onPress={() => retryPerspective(perspective.order)}
            />
          )}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.md },
});
