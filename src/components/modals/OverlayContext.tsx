import { PortalProvider } from '@gorhom/portal';
import noop from 'lodash-es/noop';
import without from 'lodash-es/without';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** The ids of the open sheets and dialogs, bottom first. */
const OverlayIdsContext = createContext<string[]>([]);
const SetOverlayIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(noop);

/** Renders overlays above `children`, which it hides from screen readers while one is open. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <OverlayIdsContext value={overlayIds}>
        <PortalProvider>
          <View collapsable={false} aria-hidden={overlayIds.length > 0} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </OverlayIdsContext>
    </SetOverlayIdsContext>
  );
}

export function useIsCoveredByOverlay(): boolean {
  return useContext(OverlayIdsContext).length > 0;
}

/** Keeps the calling overlay on the stack while it is mounted. */
export function useOverlayRegistration(): { isTopmost: boolean } {
  const overlayId = useId();
  const overlayIds = useContext(OverlayIdsContext);
  const setOverlayIds = useContext(SetOverlayIdsContext);

  useEffect(() => {
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => without(ids, overlayId));
  }, [overlayId, setOverlayIds]);

  return { isTopmost: overlayIds[overlayIds.length - 1] === overlayId };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
