import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '@/components/personas/avatar-stack';
import { AppText } from '@/components/ui/app-text';
import { useWindowSize } from '@/hooks/use-window-size';
import { AVATAR_SIZE, SPACING } from '@/theme/sizes';

import { ORBIT_PERSONAS, PersonaOrbit } from './persona-orbit';

export function BrandHeader(): ReactNode {
  const windowSize = useWindowSize();
  const isCompact = windowSize === 'compact';
  return (
    <View style={styles.header}>
      {isCompact ? (
        <AvatarStack personas={ORBIT_PERSONAS} size={AVATAR_SIZE.medium} />
      ) : (
        <PersonaOrbit size={windowSize === 'expanded' ? 400 : 264} />
      )}
      <View>
        <AppText role="heading" variant={isCompact ? 'display' : 'wordmark'} isCentered>
          Otherwise
        </AppText>
        <AppText variant="tagline" isMuted isCentered>
          One stuck thought, twenty other voices.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
