import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { ModelErrorNotice } from '@/components/model/model-error-notice';
import { MODEL_STATUS_MESSAGES } from '@/components/model/model-messages';
import { FeatureRow } from '@/components/ui/feature-row';
import { SectionCard, SectionContent } from '@/components/ui/section-card';
import { MODEL_MANIFEST } from '@/data/model-manifest';
import { useServices } from '@/hooks/use-app-context';
import { useAppStore } from '@/hooks/use-app-store';
import { formatBytes } from '@/lib/format';

function StorageRow(): ReactNode {
  const { freeBytes, missingBytes } = useServices().modelFile.getStorage();
  const requiredBytes = missingBytes > 0 ? freeBytes + missingBytes : MODEL_MANIFEST.sizeBytes;
  return (
    <FeatureRow
      icon="device"
      title="Storage"
      description={`The model needs ${formatBytes(requiredBytes)}.\nThis phone has ${formatBytes(freeBytes, 'down')} free.`}
    />
  );
}

export function ModelSection(): ReactNode {
  const status = useAppStore('model', (state) => state.status);
  const isFocused = useIsFocused();
  return (
    <SectionCard title="On-device model">
      <SectionContent>
        {status === 'failed' ? (
          <ModelErrorNotice isEmbedded />
        ) : (
          <FeatureRow icon="model" {...MODEL_STATUS_MESSAGES[status]} />
        )}
        {/* The key measures free storage again on each visit and after each load. */}
        <StorageRow key={`${status}-${isFocused}`} />
      </SectionContent>
    </SectionCard>
  );
}
