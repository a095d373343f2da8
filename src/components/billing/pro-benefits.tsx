import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { BUILT_IN_PERSONAS } from '@/data/personas';
import { useAppTheme } from '@/hooks/use-app-theme';
import { ICON_SIZE, SPACING } from '@/theme/sizes';

const BENEFITS = [
  `All ${BUILT_IN_PERSONAS.length} perspectives, every time`,
  'Move back and forth between takes',
  'Choose who gets a say',
];

export function ProBenefits(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.benefits}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" color={colors.primary} size={ICON_SIZE.medium} weight="regular" />
          <AppText style={styles.text}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
