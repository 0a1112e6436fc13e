import {
  type ReactElement,
  type ReactNode,
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface Layer {
  content: ReactNode;
  /** Whether the layer hides what is beneath it from screen readers. */
  isModal: boolean;
}

type UpdateLayers = (update: (layers: Record<string, Layer>) => Record<string, Layer>) => void;

const PortalContext = createContext<UpdateLayers>(() => {
  throw new Error('Portal requires a PortalHost ancestor');
});

/**
 * Draws every `Portal` above `children`. React Native's `Modal` is not used because iOS cannot
 * present the photo picker, the share sheet or a second modal while one is being dismissed.
 */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [layersById, setLayersById] = useState<Record<string, Layer>>({});
  const layers = Object.entries(layersById);
  const topModalIndex = layers.map(([, layer]) => layer.isModal).lastIndexOf(true);
  return (
    <PortalContext value={setLayersById}>
      <View aria-hidden={topModalIndex >= 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {layers.map(([id, { content, isModal }], index) => (
        <View
          key={id}
          aria-hidden={!isModal || index < topModalIndex}
          collapsable={false}
          style={[StyleSheet.absoluteFill, isModal ? styles.activeLayer : styles.inactiveLayer]}
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

interface PortalProps {
  /** False while the content animates out: it then ignores touches and screen readers. */
  isModal: boolean;
  children: ReactNode;
}

/** Renders `children` at the host, where contexts provided below the host are not available. */
export function Portal({ isModal, children }: PortalProps): null {
  const id = useId();
  const updateLayers = use(PortalContext);
  useLayoutEffect(() => {
    updateLayers((layers) => ({ ...layers, [id]: { content: children, isModal } }));
  }, [updateLayers, id, children, isModal]);
  useLayoutEffect(
    () => () => updateLayers(({ [id]: _removedLayer, ...layers }) => layers),
    [updateLayers, id],
  );
  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  activeLayer: { pointerEvents: 'auto' },
  inactiveLayer: { pointerEvents: 'none' },
});
