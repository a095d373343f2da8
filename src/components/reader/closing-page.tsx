import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { MessageView } from '@/components/ui/message-view';
import { BUILT_IN_PERSONAS } from '@/data/personas';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsPro } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useSubmitRequest } from '@/hooks/use-submit-request';
import type { Submission } from '@/lib/submission';

import { PageFrame } from './page-frame';

const TITLE = 'That was the last voice';

interface ClosingPageProps {
  submission: Submission;
  isCurrent: boolean;
  isCrisis: boolean;
}

/** The footer after the last card. */
export function ClosingPage({ submission, isCurrent, isCrisis }: ClosingPageProps): ReactNode {
  const router = useRouter();
  const { accents, colors } = useAppTheme();
  const isPro = useIsPro();
  const submitRequest = useSubmitRequest();
  useAnnouncement(isCurrent ? TITLE : null);

  return (
    <PageFrame
      testID="closing-page"
      color={isCrisis ? accents.teal : colors.primary}
      isCurrent={isCurrent}
    >
      <MessageView
        icon="feather"
        title={TITLE}
        description={
          isCrisis
            ? 'These were only voices. A real person can do more, and is one tap away.'
            : 'Nothing has to be solved right now. Keep what helped and leave the rest here.'
        }
      >
        <Button label="New thought" onPress={() => router.dismissTo('/')} />
        {!isCrisis && !isPro && (
          <Button
            label={`See all ${BUILT_IN_PERSONAS.length} with Pro`}
            icon="crown"
            variant="outlined"
            onPress={() => router.navigate('/store')}
          />
        )}
        {!isCrisis && isPro && submission.mode === 'free' && (
          <Button
            label="Run with every persona"
            variant="outlined"
            onPress={() => submitRequest({ kind: 'rerunAll', userText: submission.text })}
          />
        )}
      </MessageView>
    </PageFrame>
  );
}
