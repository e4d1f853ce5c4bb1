import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

const PLAIN_END = /[ -~]{0,10}$/;
const LINE = { display: 'flex', whiteSpace: 'pre' };
const CUT = { overflow: 'hidden', textOverflow: 'ellipsis' };

/** A browser can cut only an end, so the name's own end stands apart. */
export function OneLine({ children, ...props }: TextProps & { children: string }): ReactElement {
  const split = children.length > 12 ? children.search(PLAIN_END) : children.length;
  return (
    <Text {...props} numberOfLines={1}>
      <span dir="ltr" style={LINE}>
        <span dir="auto" style={CUT}>
          {children.slice(0, split)}
        </span>
        {children.slice(split)}
      </span>
    </Text>
  );
}
