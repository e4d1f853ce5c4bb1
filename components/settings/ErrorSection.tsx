import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, Footnote, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useErrorReport } from '@/hooks/useErrorLog';

export function ErrorSection(): ReactElement {
  const { text, errorCount, share, clear } = useErrorReport();
  return (
    <Section label="Version and errors">
      <Card>
        <Text variant="caption">{text}</Text>
        {errorCount > 0 && (
          <ButtonRow>
            <Button grow kind="soft" title="Share" onPress={share} />
            <Button grow kind="soft" title="Clear" onPress={clear} />
          </ButtonRow>
        )}
      </Card>
      <Footnote>
        {errorCount > 0
          ? 'The last few unexpected errors. They name none of your files, and go nowhere unless you share them.'
          : 'No unexpected errors.'}
      </Footnote>
    </Section>
  );
}
