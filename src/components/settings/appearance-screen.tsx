import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionCard } from '@/components/ui/section-card';
import { useAppStore } from '@/hooks/use-app-store';
import { type Settings, settingsSchema } from '@/lib/settings';

export const APPEARANCE_OPTIONS: Record<
  Settings['appearance'],
  { title: string; description: string; icon: IconName }
> = {
  system: { title: 'System', description: 'Follows this phone', icon: 'appearance' },
  light: { title: 'Light', description: 'Ink on parchment', icon: 'sun' },
  dark: { title: 'Dark', description: 'Gold on charcoal, easier at night', icon: 'moon' },
};

export function AppearanceScreen(): ReactNode {
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  return (
    <Screen testID="appearance-screen">
      <ScreenHeader title="Appearance" exit="back" />
      <ScreenBody>
        <SectionCard title="Theme">
          {settingsSchema.shape.appearance.options.map((appearance) => (
            <ListRow
              key={appearance}
              {...APPEARANCE_OPTIONS[appearance]}
              role="radio"
              isChecked={appearance === settings.appearance}
              onPress={() => void updateSettings({ appearance })}
            />
          ))}
        </SectionCard>
      </ScreenBody>
    </Screen>
  );
}
