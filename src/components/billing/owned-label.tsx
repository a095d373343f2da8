import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { ICON_SIZE, SPACING } from '@/theme/sizes';

export function OwnedLabel({ label }: { label: string }): ReactNode {
  const { green } = useAppTheme().accents;
  return (
    <View style={styles.label}>
      <Icon name="check" color={green} size={ICON_SIZE.small} weight="bold" />
      <AppText variant="label" color={green}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
});
