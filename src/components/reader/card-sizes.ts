import { useWindowSize, type WindowSize } from '@/hooks/use-window-size';
import type { TextVariant } from '@/theme/typography';

interface CardSizes {
  medallionSize: number;
  nameVariant: TextVariant;
  textVariant: TextVariant;
}

const CARD_SIZES: Record<WindowSize, CardSizes> = {
  compact: { medallionSize: 64, nameVariant: 'title', textVariant: 'preview' },
  regular: { medallionSize: 128, nameVariant: 'headline', textVariant: 'perspective' },
  expanded: { medallionSize: 220, nameVariant: 'wordmark', textVariant: 'largePerspective' },
};

export function useCardSizes(): CardSizes {
  return CARD_SIZES[useWindowSize()];
}
