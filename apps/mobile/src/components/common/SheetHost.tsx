import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

type SheetLayer = { id: string; isModal: boolean; content: ReactNode };
type SheetLayerStore = StoreApi<{ layers: SheetLayer[] }>;

const SheetLayerContext = createContext<SheetLayerStore | null>(null);

/** Renders sheets above `children` in opening order, and hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState<SheetLayerStore>(() =>
    createStore(() => ({ layers: [] as SheetLayer[] })),
  );
  const layers = useStore(store, (state) => state.layers);
  const isCovered = (firstLayerIndex: number): boolean =>
    layers.slice(firstLayerIndex).some((layer) => layer.isModal);

  return (
    <SheetLayerContext value={store}>
      <View className="flex-1">
        <View className="flex-1" collapsable={false} aria-hidden={isCovered(0)}>
          {children}
        </View>
        {layers.map((layer, index) => (
          <View
            key={layer.id}
            style={styles.layer}
            collapsable={false}
            aria-hidden={isCovered(index + 1)}
          >
            {layer.content}
          </View>
        ))}
      </View>
    </SheetLayerContext>
  );
}

type SheetPortalProps = { isModal: boolean; children: ReactNode };

/** Moves `children` to the nearest `SheetHost`. They see only contexts provided above the host. */
export function SheetPortal({ isModal, children }: SheetPortalProps): null {
  const store = useContext(SheetLayerContext);
  if (store === null) throw new Error("SheetPortal requires a SheetHost ancestor");
  const id = useId();

  useLayoutEffect(() => {
    const { layers } = store.getState();
    const layer = { id, isModal, content: children };
    const isOpen = layers.some((other) => other.id === id);
    store.setState({
      layers: isOpen
        ? layers.map((other) => (other.id === id ? layer : other))
        : [...layers, layer],
    });
  }, [store, id, isModal, children]);

  useLayoutEffect(
    () => () => store.setState(({ layers }) => ({ layers: layers.filter((l) => l.id !== id) })),
    [store, id],
  );

  return null;
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
});
