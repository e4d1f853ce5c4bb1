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
import { useWords } from '@/hooks/useWords';
import { space } from '@/theme/layout';

import { AccessHelp } from './AccessHelp';

export function GateScreen(): ReactElement {
  const t = useWords();
  const { status, request, continueLimited, usesAllFilesAccess } = useAccess();
  const wasRefused = status !== 'notAsked' && status !== 'removed';
  const footer = (
    <ButtonRow>
      <Button
        grow
        title={wasRefused ? t('common.tryAgain') : t('access.grant')}
        onPress={request}
      />
      <Button grow kind="soft" title={t('access.continueWithout')} onPress={continueLimited} />
    </ButtonRow>
  );

  return (
    <ScreenFrame isTab title={t('common.appName')} footer={footer}>
      <ScrollingContent>
        <Banner kind="error" message={status === 'removed' && t('reasons.ACCESS_REMOVED')} />
        <Banner message={wasRefused && t('access.limitedMode')} />
        <AccessHelp status={status} />
        <View style={styles.welcome}>
          <IconSquare icon="pie-chart" tone="green" size={72} />
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
            {t('access.welcome')}
          </Text>
          <Text>{t('access.why')}</Text>
        </View>
        <Section label={t('access.promise.title')}>
          <RowGroup>
            <Row
              icon={{ icon: 'cloud-offline-outline', tone: 'blue' }}
              title={t('access.promise.offline')}
              lines={[t('access.promise.offlineDetail')]}
            />
            <Row
              icon={{ icon: 'eye-off-outline', tone: 'purple' }}
              title={t('access.promise.anonymous')}
              lines={[t('access.promise.anonymousDetail')]}
            />
            <Row
              icon={{ icon: 'shield-checkmark-outline', tone: 'green' }}
              title={t('access.promise.control')}
              lines={[t('access.promise.controlDetail')]}
            />
          </RowGroup>
          <Footnote>
            {usesAllFilesAccess ? t('access.opensSettings') : t('access.opensPrompt')}
          </Footnote>
        </Section>
      </ScrollingContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.medium, paddingTop: 2 * space.section, paddingBottom: space.small },
});
