import { focusManager } from '@tanstack/react-query';
import { act, fireEvent } from '@testing-library/react-native';

/** Returns `element` or its nearest ancestor that has the prop `propName`. */
function findClosestWithProp(element, propName) {
  return element.props[propName] ? element : findClosestWithProp(element.parent, propName);
}

/** Scrolls the list that contains `element` to `offset`. */
export function scrollList(element, offset) {
  const list = findClosestWithProp(element, 'onScroll');
  return fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: offset } } });
}

/** Reports `height` to the nearest `onLayout` at or above `element`. */
export function reportHeight(element, height) {
  const view = findClosestWithProp(element, 'onLayout');
  return fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
}

export function returnToForeground() {
  return act(() => focusManager.onFocus());
}
