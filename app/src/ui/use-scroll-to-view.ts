import { type ComponentRef, type RefObject, createContext, useCallback, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

type ViewRef = ComponentRef<typeof View>;
type ScrollToView = (view: Pick<ViewRef, 'measureLayout'> | null | undefined) => void;

/** Leaves room for the label of a text input. */
const TOP_MARGIN = 40;

/** Provided by the scrolling body of a form or a sheet. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null);

/** `contentRef` goes on the scroll view's only child, which must not be collapsable. */
export function useScrollToView<Ref extends Pick<ComponentRef<typeof ScrollView>, 'scrollTo'>>(): {
  scrollViewRef: RefObject<Ref | null>;
  contentRef: RefObject<ViewRef | null>;
  scrollToView: ScrollToView;
} {
  const scrollViewRef = useRef<Ref>(null);
  const contentRef = useRef<ViewRef>(null);
  const scrollToView = useCallback<ScrollToView>((view) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
    );
  }, []);
  return { scrollViewRef, contentRef, scrollToView };
}
