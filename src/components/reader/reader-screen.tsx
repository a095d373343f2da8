import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelpPrompt } from '@/components/crisis/help-prompt';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/hooks/use-app-context';
import { useIsPro } from '@/hooks/use-app-store';
import { detectCrisis } from '@/lib/crisis';
import type { SubmissionRecord } from '@/lib/submission';
import { SPACING } from '@/theme/sizes';

import { ClosingPage } from './closing-page';
import { Pager } from './pager';
import { PersonaRow } from './persona-row';
import { PerspectiveCard } from './perspective-card';
import { ReaderHeader } from './reader-header';
import { UpsellSheet } from './upsell-sheet';

interface ReaderScreenProps {
  record: SubmissionRecord;
  initialIndex?: number;
  /** Offers no Retry, so it never needs the model. */
  isReadOnly?: boolean;
  /** Sits under the header. */
  toolbar?: ReactNode;
}

export function ReaderScreen({
  record,
  initialIndex = 0,
  isReadOnly = false,
  toolbar,
}: ReaderScreenProps): ReactNode {
  const { submission, perspectives } = record;
  const { device } = useServices();
  const isPro = useIsPro();
  // For a free user this is also the spec's `lastFreeIndexSeen`, since it never decreases.
  const [index, setIndex] = useState(initialIndex in perspectives ? initialIndex : 0);
  const [isUpsellOpen, setIsUpsellOpen] = useState(false);
  const isCrisis = detectCrisis(submission.text);
  const canMoveBack = isPro || isCrisis;
  const cardCount = perspectives.length;

  function showPage(pageIndex: number): void {
    setIndex(pageIndex);
    void device.playPageHaptic();
  }

  function moveTo(pageIndex: number): void {
    if (pageIndex < 0 || pageIndex > cardCount) return;
    if (pageIndex < index && !canMoveBack) setIsUpsellOpen(true);
    else showPage(pageIndex);
  }

  function renderPage(pageIndex: number): ReactNode {
    const perspective = perspectives[pageIndex];
    const isCurrent = pageIndex === index;
    const moveBy = (indexChange: number): void => moveTo(pageIndex + indexChange);
    if (!perspective)
      return <ClosingPage submission={submission} isCurrent={isCurrent} isCrisis={isCrisis} />;
    return (
      <PerspectiveCard
        perspective={perspective}
        isCurrent={isCurrent}
        isLast={pageIndex === cardCount - 1}
        isReadOnly={isReadOnly}
        moveBy={moveBy}
      />
    );
  }

  return (
    <Screen testID="reader-screen">
      <ReaderHeader
        userText={submission.text}
        positionLabel={index < cardCount ? `${index + 1} of ${cardCount}` : 'Done'}
      />
      {toolbar}
      {isCrisis && (
        <View style={styles.help}>
          <HelpPrompt />
        </View>
      )}
      {canMoveBack && <PersonaRow perspectives={perspectives} index={index} onSelect={showPage} />}
      <Pager
        index={index}
        pageCount={cardCount + 1}
        canMoveBack={canMoveBack}
        onIndexChange={showPage}
        onBlockedMove={() => setIsUpsellOpen(true)}
        renderPage={renderPage}
      />
      <UpsellSheet isOpen={isUpsellOpen} onClose={() => setIsUpsellOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
