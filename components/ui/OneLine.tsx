import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

/** A name on one line, cut in the middle, since its end often tells it from its neighbours. */
export function OneLine(props: TextProps & { children: string }): ReactElement {
  return <Text {...props} numberOfLines={1} ellipsizeMode="middle" />;
}
