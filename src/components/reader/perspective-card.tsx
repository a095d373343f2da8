import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonaMedallion } from '@/components/personas/persona-avatar';
import { AppText } from '@/components/ui/app-text';
import { Ornament } from '@/components/ui/ornament';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';

import { getPersona } from '@/lib/persona-lookup';
import type { Perspective } from '@/lib/submission';
import { SPACING } from '@/theme/sizes';

import { CardFooter } from './card-footer';
import { useCardSizes } from './card-sizes';
import { PageFrame } from './page-frame';
import { createPagingActions } from './paging-actions';
import { getFailureMessage, PerspectiveBody } from './perspective-body';

interface PerspectiveCardProps {
  perspective: Perspective;
  isCurrent: boolean;
  isLast: boolean;
  isReadOnly: boolean;
  moveBy: (indexChange: number) => void;
}

function getOutcomeText(perspective: Perspective): string | null {
  if (perspective.status === 'failed') return getFailureMessage(perspective);
  return perspective.status === 'done' ? perspective.text : null;
}

export function PerspectiveCard({
  perspective,
  isCurrent,
  isLast,
  isReadOnly,
  moveBy,
}: PerspectiveCardProps): ReactNode {
  const persona = getPersona(perspective.personaId);
  const color = useAppTheme().accents[persona.accent];
  const { medallionSize, nameVariant } = useCardSizes();
  const pagingActions = createPagingActions(moveBy);
  const outcomeText = getOutcomeText(perspective);
  useAnnouncement(isCurrent && outcomeText !== null ? `${persona.name}. ${outcomeText}` : null);

  return (
    <PageFrame
      testID={`card-${perspective.order}`}
      color={color}
      isCurrent={isCurrent}
      renderFooter={(hasMoreBelow) => (
        <CardFooter
          perspective={perspective}
          isLast={isLast}
          hasMoreBelow={hasMoreBelow}
          onNext={() => moveBy(1)}
        />
      )}
    >
      <View accessible role="heading" {...pagingActions} style={styles.heading}>
        <PersonaMedallion persona={persona} size={medallionSize} />
        <AppText testID="persona-name" variant={nameVariant} color={color} isCentered>
          {persona.name}
        </AppText>
        <AppText variant="tagline" isMuted isCentered>
          {persona.tagline}
        </AppText>
        <Ornament color={color} />
      </View>
      <PerspectiveBody
        perspective={perspective}
        isCurrent={isCurrent}
        isReadOnly={isReadOnly}
        pagingActions={pagingActions}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xxs },
});
