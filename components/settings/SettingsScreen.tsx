import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { TOOL_ICONS } from '@/components/icons';
import { passOptions } from '@/components/shred/passOptions';
import { RowGroup, Section } from '@/components/ui/Card';
import { Inert } from '@/components/ui/CheckRow';
import { Choice } from '@/components/ui/Choice';
import { Row, type RowProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { usePalette } from '@/hooks/usePalette';
import { useSettings } from '@/hooks/useSettings';
import { useWords } from '@/hooks/useWords';
import { space } from '@/theme/layout';

import { AccessSection } from './AccessSection';
import { DepthControl } from './DepthControl';
import { ErrorSection } from './ErrorSection';
import { LanguageRow } from './LanguageRow';
import { ProtectedSection } from './ProtectedSection';

const HASH_MODES = ['partial', 'full'] as const;
const THEMES = ['auto', 'light', 'dark'] as const;

function SettingRow({ children, ...row }: RowProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <Row {...row} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const t = useWords();
  const palette = usePalette();
  const { update: save, ...settings } = useSettings();
  const { scanDepth, showHidden, hashMode, defaultPasses, appearance } = settings;

  return (
    <Screen isTab title={t('shell.tabs.settings')} eyebrow={t('settings.eyebrow')}>
      <Section label={t('settings.scanning')}>
        <RowGroup>
          <SettingRow
            icon={{ icon: 'git-branch-outline', tone: 'green' }}
            title={t('settings.depth.title')}
            lines={[t('settings.depth.hint')]}
          >
            <DepthControl depth={scanDepth} onChange={depth => save({ scanDepth: depth })} />
          </SettingRow>
          <Row
            icon={{ icon: 'eye-outline', tone: 'purple' }}
            title={t('settings.showHidden')}
            lines={[t('settings.showHiddenHint')]}
            trailing={
              <Inert>
                <Switch
                  value={showHidden}
                  trackColor={{ true: palette.accent, false: palette.unscanned }}
                  thumbColor={showHidden ? palette.ticked : palette.muted}
                />
              </Inert>
            }
            control={{ role: 'switch', 'aria-checked': showHidden }}
            onPress={() => save({ showHidden: !showHidden })}
          />
        </RowGroup>
      </Section>
      <ProtectedSection />
      <Section label={t('settings.tools')}>
        <RowGroup>
          <SettingRow
            icon={TOOL_ICONS.duplicates}
            title={t('settings.hashMode')}
            lines={[t('settings.hashModeHint')]}
          >
            <Choice
              label={t('settings.hashMode')}
              options={HASH_MODES.map(value => ({
                value,
                title: t(`settings.hashModes.${value}`),
              }))}
              value={hashMode}
              onChange={mode => save({ hashMode: mode })}
            />
          </SettingRow>
          <SettingRow icon={TOOL_ICONS.shredder} title={t('settings.defaultPasses')}>
            <Choice
              label={t('settings.defaultPasses')}
              options={passOptions()}
              value={defaultPasses}
              onChange={passes => save({ defaultPasses: passes })}
            />
          </SettingRow>
        </RowGroup>
      </Section>
      <Section label={t('settings.appearance')}>
        <RowGroup>
          <SettingRow
            icon={{ icon: 'contrast-outline', tone: 'amber' }}
            title={t('settings.theme')}
            lines={[t('settings.themeHint')]}
          >
            <Choice
              label={t('settings.theme')}
              options={THEMES.map(value => ({ value, title: t(`settings.themes.${value}`) }))}
              value={appearance}
              onChange={theme => save({ appearance: theme })}
            />
          </SettingRow>
          <LanguageRow />
        </RowGroup>
      </Section>
      <AccessSection />
      <ErrorSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.small, paddingHorizontal: space.screen, paddingBottom: space.screen },
});
