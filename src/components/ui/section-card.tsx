import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { ICON_SIZE, RADIUS, SIZE, SPACING } from '@/theme/sizes';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface SectionCardProps {
  title?: string;
  icon?: IconName;
  /** Colours the title. Defaults to the primary colour. */
  color?: string;
  hasAccentTop?: boolean;
  /** Sits at the end of the title's row. */
  action?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A bordered card. Put `ListRow`s in it directly and other content in a `SectionContent`. */
export function SectionCard({
  title,
  icon,
  color,
  hasAccentTop,
  action,
  children,
  style,
  testID,
}: SectionCardProps): ReactNode {
  const { colors } = useAppTheme();
  const titleColor = color ?? colors.primary;
  return (
    <View
      testID={testID}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
    >
      {hasAccentTop && <View style={[styles.accentTop, { backgroundColor: titleColor }]} />}
      {title !== undefined && (
        <View style={[styles.header, hasAccentTop && styles.accentHeader]}>
          <View style={styles.titleRow}>
            {icon && <Icon name={icon} color={titleColor} size={ICON_SIZE.medium} />}
            <AppText
              role="heading"
              variant={hasAccentTop ? 'cardTitle' : 'section'}
              color={titleColor}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

export function SectionContent({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

/** A heading between cards, followed by a rule. */
export function SectionHeading({ title }: { title: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="section" color={colors.primary} style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.rule, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  accentTop: { height: 3 },
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xxs,
  },
  accentHeader: {
    minHeight: SIZE.header + SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  titleRow: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  rule: { flex: 1, height: 1 },
});
