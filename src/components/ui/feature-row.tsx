import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { SPACING } from '@/theme/sizes';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  description: string;
  children?: ReactNode;
}

/** An icon beside a title and its explanation. */
export function FeatureRow({ icon, title, description, children }: FeatureRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} color={colors.primary} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" isMuted>
          {description}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
});
