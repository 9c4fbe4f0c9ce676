import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";

import { useDoubleTapGuard } from "./DoubleTapGuard";

type SheetLayer = { id: string; content: ReactNode };
type SheetLayerStore = StoreApi<{ layers: SheetLayer[] }>;

const SheetLayerContext = createContext<SheetLayerStore | null>(null);

/** Renders sheets above `children` in opening order, and hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState<SheetLayerStore>(() =>
    createStore(() => ({ layers: [] as SheetLayer[] })),
  );
  const layers = useStore(store, (state) => state.layers);

  return (
    <SheetLayerContext value={store}>
      <View className="flex-1">
        <View className="flex-1" collapsable={false} aria-hidden={layers.length > 0}>
          {children}
        </View>
        {layers.map((layer, index) => (
          <View
            key={layer.id}
            className="absolute inset-0"
            collapsable={false}
            aria-hidden={index < layers.length - 1}
          >
            {layer.content}
          </View>
        ))}
      </View>
    </SheetLayerContext>
  );
}

/** Moves `children` to the nearest `SheetHost`. They see only contexts provided above the host. */
export function SheetPortal({ children }: { children: ReactNode }): null {
  const store = useContext(SheetLayerContext);
  if (store === null) throw new Error("SheetPortal requires a SheetHost ancestor");
  const id = useId();
  useDoubleTapGuard();

  useLayoutEffect(() => {
    const { layers } = store.getState();
    const layer = { id, content: children };
    const isOpen = layers.some((other) => other.id === id);
    store.setState({
      layers: isOpen
        ? layers.map((other) => (other.id === id ? layer : other))
        : [...layers, layer],
    });
  }, [store, id, children]);

  useLayoutEffect(
    () => () =>
      store.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) })),
    [store, id],
  );

  return null;
}
