import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/ui/app-text';
import { AppTextInput } from '@/components/ui/app-text-input';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useIsCompact } from '@/hooks/use-window-size';
import { ICON_SIZE, RADIUS, SIZE, SPACING } from '@/theme/sizes';
import { LIMITED_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

const SEARCH_DEBOUNCE_MS = 250;

function SearchField(): ReactNode {
  const { colors } = useAppTheme();
  const appliedQuery = useAppStore('history', (state) => state.filter.query);
  const setFilter = useAppStore('history', (state) => state.setFilter);
  const [query, setQuery] = useState(appliedQuery);
  const isCompact = useIsCompact();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (query === appliedQuery) return undefined;
    const timer = setTimeout(() => void setFilter({ query }), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [appliedQuery, query, setFilter]);

  return (
    <View
      style={[
        styles.pill,
        styles.search,
        {
          backgroundColor: colors.surface,
          borderColor: isFocused ? colors.primary : colors.outline,
        },
      ]}
    >
      <Icon name="search" color={colors.onSurfaceVariant} size={ICON_SIZE.medium} />
      <AppTextInput
        aria-label="Search your thoughts"
        placeholder={isCompact ? 'Search' : 'Search your thoughts'}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color={colors.onSurfaceVariant}
          onPress={() => setQuery('')}
        />
      )}
    </View>
  );
}

function BookmarkFilter(): ReactNode {
  const { colors } = useAppTheme();
  const isChecked = useAppStore('history', (state) => state.filter.isBookmarkedOnly);
  const setFilter = useAppStore('history', (state) => state.setFilter);
  const color = isChecked ? colors.onPrimary : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role="checkbox"
      aria-label="Saved"
      aria-checked={isChecked}
      borderless
      onPress={() => void setFilter({ isBookmarkedOnly: !isChecked })}
      style={styles.toggle}
    >
      <View
        style={[
          styles.pill,
          styles.toggleContent,
          { borderColor: colors.outline },
          isChecked && { backgroundColor: colors.primary },
        ]}
      >
        <Icon
          name="bookmark"
          color={color}
          size={ICON_SIZE.small}
          weight={isChecked ? 'fill' : 'regular'}
        />
        <AppText variant="caption" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          Saved
        </AppText>
      </View>
    </TouchableRipple>
  );
}

export function HistoryFilters(): ReactNode {
  return (
    <View style={styles.filters}>
      <SearchField />
      <BookmarkFilter />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  pill: {
    minHeight: SIZE.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  search: { flex: 1, paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingLeft: SPACING.sm,
    paddingVertical: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  toggle: { borderRadius: RADIUS.full },
  toggleContent: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
