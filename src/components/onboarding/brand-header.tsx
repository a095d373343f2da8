import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useIsCompact } from '@/hooks/use-is-compact';
import { SPACING } from '@/theme/sizes';

import { PersonaOrbit } from './persona-orbit';

export function BrandHeader(): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View style={styles.header}>
      <PersonaOrbit size={isCompact ? 132 : 264} />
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
  header: { gap: SPACING.md, paddingVertical: SPACING.sm },
});
