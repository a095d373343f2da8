import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { InertView } from './inert-view';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets and dialogs above `children`, and makes `children` inert while one is open. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <InertView isInert={modalCount > 0}>{children}</InertView>
      </Portal.Host>
    </SetModalCountContext>
  );
}

export function ModalPortal({
  isOpen,
  children,
}: {
  isOpen: boolean;
  children: ReactNode;
}): ReactNode {
  const setModalCount = use(SetModalCountContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [isOpen, setModalCount]);
  return <Portal>{children}</Portal>;
}
