import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

const PLAIN_END = /[ -~]{0,10}$/;
/** Two parts would lose the order that such a name has as a whole. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;
const LINE = { display: 'inline-flex', maxWidth: '100%', whiteSpace: 'pre' };
const CUT = { overflow: 'hidden', textOverflow: 'ellipsis' };

/** A browser can cut only an end, so the name's own end stands apart. */
export function OneLine({ children, ...props }: TextProps & { children: string }): ReactElement {
  const split =
    children.length > 12 && !RIGHT_TO_LEFT_LETTER.test(children)
      ? children.search(PLAIN_END)
      : children.length;
  return (
    <Text {...props} numberOfLines={1}>
      <span style={LINE}>
        <span style={CUT}>{children.slice(0, split)}</span>
        {children.slice(split)}
      </span>
    </Text>
  );
}
