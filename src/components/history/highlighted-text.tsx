import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useAppStore } from '@/hooks/use-app-store';
import { useAppTheme } from '@/hooks/use-app-theme';
import { containsTerms, getSearchTerms } from '@/lib/text-search';

/** Tints the words of `text` that match the search. Render it inside a text component. */
export function HighlightedText({ text }: { text: string }): ReactNode {
  const { primaryContainer, onSurface } = useAppTheme().colors;
  const terms = getSearchTerms(useAppStore('history', (state) => state.filter.query));
  if (terms.length === 0) return text;

  const highlightStyle = { backgroundColor: primaryContainer, color: onSurface };
  return text.split(/( )/).map((word, index) =>
    terms.some((term) => containsTerms(word, [term])) ? (
      <Text key={index} testID="search-match" style={highlightStyle}>
        {word}
      </Text>
    ) : (
      word
    ),
  );
}
