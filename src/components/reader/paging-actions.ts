import type { AccessibilityActionEvent, AccessibilityActionInfo } from 'react-native';

export interface PagingActions {
  accessibilityActions: AccessibilityActionInfo[];
  onAccessibilityAction: (event: AccessibilityActionEvent) => void;
}

/** Returns props that give screen readers the pager's swipes. iOS drops them from a `Text`. */
export function createPagingActions(moveBy: (indexChange: number) => void): PagingActions {
  return {
    accessibilityActions: [
      { name: 'next', label: 'Next perspective' },
      { name: 'previous', label: 'Previous perspective' },
    ],
    onAccessibilityAction: ({ nativeEvent }) => moveBy(nativeEvent.actionName === 'next' ? 1 : -1),
  };
}
