import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { SPACING } from '@/theme/sizes';

const STEPS = [
  'Put both feet on the floor and press down gently.',
  'Breathe in for a count of four and out for six. Do that three times.',
  'Name five things you can see, four you can feel and three you can hear.',
  'Think of one person you could be near or speak to, and reach out to them or a helpline.',
];

export function GroundingExercise(): ReactNode {
  const { teal } = useAppTheme().accents;
  return (
    <View style={styles.steps}>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="button" color={teal}>
            {index + 1}
          </AppText>
          <AppText variant="lead" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.md },
  step: { flexDirection: 'row', gap: SPACING.lg },
  text: { flex: 1 },
});
