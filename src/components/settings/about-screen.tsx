import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';

import { BrandHeader } from '@/components/onboarding/brand-header';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionCard } from '@/components/ui/section-card';
import { Sheet } from '@/components/ui/sheet';
import { LICENCE_TEXTS, LICENCES } from '@/data/licences';
import { MODEL_MANIFEST } from '@/data/model-manifest';

type LicenceNotice = (typeof LICENCES)[number];

const MODEL_NOTICE: LicenceNotice = {
  name: MODEL_MANIFEST.name,
  licence: MODEL_MANIFEST.licence,
  copyright: `Made by ${MODEL_MANIFEST.author}`,
};

export function AboutScreen(): ReactNode {
  const [notice, setNotice] = useState(MODEL_NOTICE);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  function renderRow(rowNotice: LicenceNotice): ReactNode {
    const openNotice = (): void => {
      setNotice(rowNotice);
      setIsNoticeOpen(true);
    };
    return (
      <ListRow
        key={rowNotice.name}
        title={rowNotice.name}
        description={rowNotice.licence}
        onPress={openNotice}
      />
    );
  }

  return (
    <Screen testID="about-screen">
      <ScreenHeader title="About" exit="back" />
      <ScreenBody>
        <BrandHeader />
        <AppText
          variant="caption"
          isMuted
          isCentered
        >{`Version ${Constants.expoConfig?.version}`}</AppText>
        <SectionCard title="The model" icon="model">
          {renderRow(MODEL_NOTICE)}
        </SectionCard>
        <SectionCard title="Licences" icon="document">
          {LICENCES.map(renderRow)}
        </SectionCard>
      </ScreenBody>
      <Sheet isOpen={isNoticeOpen} title="Licence" onClose={() => setIsNoticeOpen(false)}>
        <AppText variant="label">{`${notice.name}\n${notice.copyright}`}</AppText>
        <AppText variant="caption" isMuted>
          {LICENCE_TEXTS[notice.licence]}
        </AppText>
      </Sheet>
    </Screen>
  );
}
