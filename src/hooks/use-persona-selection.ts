import type { Persona } from '@/data/personas';
import { changeSelection, getEnabledPersonas, getPersonaPool } from '@/lib/persona-selection';

import { useAppStore } from './use-app-store';

interface PersonaSelection {
  pool: Persona[];
  enabledPersonas: Persona[];
  setSelected(personaIds: string[], isSelected: boolean): void;
}

export function usePersonaSelection(): PersonaSelection {
  const packsOwned = useAppStore('entitlements', (state) => state.entitlements.packsOwned);
  const selectedIds = useAppStore('settings', (state) => state.settings.selectedPersonaIds);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const showToast = useAppStore('toast', (state) => state.showToast);
  const pool = getPersonaPool(packsOwned);

  return {
    pool,
    enabledPersonas: getEnabledPersonas(pool, selectedIds),
    setSelected: (personaIds, isSelected) =>
      void updateSettings(({ selectedPersonaIds }) => {
        const nextIds = changeSelection(pool, selectedPersonaIds, { personaIds, isSelected });
        if (!nextIds) showToast({ code: 'lastPersonaRequired' });
        return { selectedPersonaIds: nextIds ?? selectedPersonaIds };
      }),
  };
}
