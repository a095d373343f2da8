import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import { applyOpacity, OPACITY } from '@/theme/colors';
import { ICON_SIZE, RADIUS, SPACING } from '@/theme/sizes';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

/** The action moves below the message rather than leave it narrower than this. */
const MIN_MESSAGE_WIDTH = 220;

interface NoticeProps {
  title: string;
  description: string;
  icon?: IconName;
  /** Drops the box, for use inside a card. */
  isEmbedded?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An inline problem, with what to do about it. */
export function Notice({
  title,
  description,
  icon = 'warning',
  isEmbedded,
  action,
}: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  useAnnouncement(`${title}. ${description}`);
  const { fontScale } = useWindowDimensions();
  const borderColor = applyOpacity(colors.error, OPACITY.accentBorder);
  return (
    <View
      role="alert"
      style={[
        styles.notice,
        !isEmbedded && [styles.box, { backgroundColor: colors.surface, borderColor }],
      ]}
    >
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} color={colors.error} />
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" isMuted>
            {description}
          </AppText>
        </View>
      </View>
      {action && (
        <Button
          {...action}
          variant="outlined"
          isSmall
          style={isEmbedded ? styles.embeddedAction : styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  box: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
  message: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
  action: { marginLeft: 'auto' },
  embeddedAction: { marginLeft: ICON_SIZE.large + SPACING.md },
});
