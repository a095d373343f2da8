import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionCard, SectionContent } from '@/components/ui/section-card';
import type { TextDocument } from '@/data/documents';
import { SPACING } from '@/theme/sizes';

export function DocumentScreen({
  document,
  testID,
}: {
  document: TextDocument;
  testID: string;
}): ReactNode {
  return (
    <Screen testID={testID}>
      <ScreenHeader title={document.title} exit="back" />
      <ScreenBody>
        <AppText variant="perspective" style={styles.lead}>
          {document.lead}
        </AppText>
        {document.sections.map(({ title, icon, paragraphs }) => (
          <SectionCard key={title} title={title} icon={icon}>
            <SectionContent>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph}>{paragraph}</AppText>
              ))}
            </SectionContent>
          </SectionCard>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lead: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
