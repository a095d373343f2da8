import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { MessageView } from '@/components/ui/message-view';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useGoBack } from '@/hooks/use-go-back';

export default function NotFoundRoute(): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen testID="not-found-screen">
      <ScreenHeader title="Otherwise" />
      <ScreenBody footer={<Button label="Back to Otherwise" onPress={goBack} />}>
        <MessageView
          icon="search"
          title="There is no such page"
          description="The link may be old or mistyped."
        />
      </ScreenBody>
    </Screen>
  );
}
