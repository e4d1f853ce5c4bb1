import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Footnote, RowGroup, Section } from '@/components/ui/Card';
import { IconSquare } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ScrollingContent } from '@/components/ui/Screen';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useAccess } from '@/hooks/useAccess';
import { REASONS } from '@/services/platform/errors/reasons';
import { space } from '@/theme/layout';

import { AccessHelp, LIMITED_MODE } from './AccessHelp';

export function GateScreen(): ReactElement {
  const { status, request, continueLimited, usesAllFilesAccess } = useAccess();
  const wasRefused = status !== 'notAsked' && status !== 'removed';
  const footer = (
    <ButtonRow>
      <Button grow title={wasRefused ? 'Try again' : 'Grant access'} onPress={request} />
      <Button grow kind="soft" title="Continue without access" onPress={continueLimited} />
    </ButtonRow>
  );

  return (
    <ScreenFrame isTab title="Storage Cleaner" footer={footer}>
      <ScrollingContent>
        <Banner kind="error" message={status === 'removed' && REASONS.ACCESS_REMOVED} />
        <Banner message={wasRefused && LIMITED_MODE} />
        <AccessHelp status={status} />
        <View style={styles.welcome}>
          <IconSquare icon="pie-chart" tone="green" size={72} />
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
            See what fills your phone
          </Text>
          <Text>
            To measure your files and remove the ones you choose, Storage Cleaner needs access to
            your storage.
          </Text>
        </View>
        <Section label="Our promise">
          <RowGroup>
            <Row
              icon={{ icon: 'cloud-offline-outline', tone: 'blue' }}
              title="Nothing leaves your phone"
              lines={['The app has no internet permission.']}
            />
            <Row
              icon={{ icon: 'eye-off-outline', tone: 'purple' }}
              title="No account, no analytics"
              lines={['It does not ask which apps you have.']}
            />
            <Row
              icon={{ icon: 'shield-checkmark-outline', tone: 'green' }}
              title="You decide what goes"
              lines={['Nothing is removed until you confirm it.']}
            />
          </RowGroup>
          <Footnote>
            {usesAllFilesAccess
              ? 'Android will open a settings page. Turn on the switch there, then come back.'
              : 'Android will ask whether to allow access to your files.'}
          </Footnote>
        </Section>
      </ScrollingContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.medium, paddingTop: 2 * space.section, paddingBottom: space.small },
});
