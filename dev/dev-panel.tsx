import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PRO_PRODUCT_ID, VOICE_PACKS } from '@/data/voice-packs';
import { PALETTES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/sizes';

import { DEV_ACTIONS } from './dev-actions';
import { DEV_CHOICES, devSettingsStore, updateDevSettings } from './dev-settings';

const COLORS = PALETTES.dark;
const PRODUCTS = [{ id: 'pro', productId: PRO_PRODUCT_ID }, ...VOICE_PACKS];
const CHOICE_NAMES = Object.keys(DEV_CHOICES) as (keyof typeof DEV_CHOICES)[];

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Text style={{ color: isSelected ? COLORS.onPrimary : COLORS.onSurface }}>{label}</Text>
    </Pressable>
  );
}

function ChipGroup({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <View testID={`dev-${name}`}>
      <Text style={styles.note}>{name}</Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

export function DevPanel({ onClose }: { onClose: () => void }): ReactNode {
  const settings = useStore(devSettingsStore);

  function toggleProduct(productId: string): void {
    const { ownedProductIds } = settings;
    void updateDevSettings({
      ownedProductIds: ownedProductIds.includes(productId)
        ? ownedProductIds.filter((ownedId) => ownedId !== productId)
        : [...ownedProductIds, productId],
    });
  }

  return (
    <SafeAreaView style={styles.panel}>
      <View style={styles.header}>
        <Text style={styles.title}>Developer panel</Text>
        <Chip label="Close panel" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <Text style={styles.note}>
          Faults apply to the next call, and generator and model faults to sample text only.
          Relaunch to apply storage, deviceMemory, region, modelFault and ownedProducts.
        </Text>
        <ChipGroup name="actions">
          {Object.entries(DEV_ACTIONS).map(([label, runAction]) => (
            <Chip
              key={label}
              label={label}
              onPress={() => void runAction().then(() => reloadAppAsync())}
            />
          ))}
        </ChipGroup>
        <ChipGroup name="ownedProducts">
          {PRODUCTS.map(({ id, productId }) => (
            <Chip
              key={id}
              label={id}
              isSelected={settings.ownedProductIds.includes(productId)}
              onPress={() => toggleProduct(productId)}
            />
          ))}
        </ChipGroup>
        {CHOICE_NAMES.map((name) => (
          <ChipGroup key={name} name={name}>
            {DEV_CHOICES[name].map((value) => (
              <Chip
                key={value}
                label={value}
                isSelected={settings[name] === value}
                onPress={() => void updateDevSettings({ [name]: value })}
              />
            ))}
          </ChipGroup>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', inset: 0, backgroundColor: COLORS.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.lg,
  },
  title: { fontSize: 18, color: COLORS.primary },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  note: { marginBottom: SPACING.xs, color: COLORS.onSurfaceVariant },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { padding: SPACING.md, borderRadius: RADIUS.card, backgroundColor: COLORS.surfaceVariant },
  selectedChip: { backgroundColor: COLORS.primary },
});
