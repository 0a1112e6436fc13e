import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** iOS ignores the `tab` and `tablist` roles. VoiceOver reads the children of a `tabbar` as tabs. */
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The container of controls whose role is `tab`. */
export function TabList(props: ViewProps): ReactElement {
  return <View collapsable={false} {...ROLE_PROPS} {...props} />;
}
