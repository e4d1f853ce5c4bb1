import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { TOOL_ICONS } from '@/components/icons';
import { PASS_OPTIONS } from '@/components/shred/passOptions';
import { RowGroup, Section } from '@/components/ui/Card';
import { Inert } from '@/components/ui/CheckRow';
import { Choice } from '@/components/ui/Choice';
import { Row, type RowProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { usePalette } from '@/hooks/usePalette';
import { useSettings } from '@/hooks/useSettings';
import { space } from '@/theme/layout';

import { AccessSection } from './AccessSection';
import { DepthControl } from './DepthControl';
import { ErrorSection } from './ErrorSection';
import { ProtectedSection } from './ProtectedSection';

const HASH_OPTIONS = [
  { value: 'partial', title: 'Quick partial' },
  { value: 'full', title: 'Full' },
] as const;
const APPEARANCE_OPTIONS = [
  { value: 'auto', title: 'Auto' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
] as const;

function SettingRow({ children, ...row }: RowProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <Row {...row} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const palette = usePalette();
  const { update: save, ...settings } = useSettings();
  const { scanDepth, showHidden, hashMode, defaultPasses, appearance } = settings;

  return (
    <Screen isTab title="Settings" eyebrow="Changes apply to the next run">
      <Section label="Scanning">
        <RowGroup>
          <SettingRow
            icon={{ icon: 'git-branch-outline', tone: 'green' }}
            title="Scan depth"
            lines={['One level is only the files at the top.']}
          >
            <DepthControl depth={scanDepth} onChange={depth => save({ scanDepth: depth })} />
          </SettingRow>
          <Row
            icon={{ icon: 'eye-outline', tone: 'purple' }}
            title="Show hidden files"
            lines={['Scan and list names that start with a dot.']}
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
      <Section label="Tools">
        <RowGroup>
          <SettingRow
            icon={TOOL_ICONS.duplicates}
            title="Hashing mode"
            lines={[
              'Both find the same duplicates. Quick partial rules out large files by their ends first.',
            ]}
          >
            <Choice
              label="Hashing mode"
              options={HASH_OPTIONS}
              value={hashMode}
              onChange={mode => save({ hashMode: mode })}
            />
          </SettingRow>
          <SettingRow icon={TOOL_ICONS.shredder} title="Default shred passes">
            <Choice
              label="Default shred passes"
              options={PASS_OPTIONS}
              value={defaultPasses}
              onChange={passes => save({ defaultPasses: passes })}
            />
          </SettingRow>
        </RowGroup>
      </Section>
      <Section label="Appearance">
        <RowGroup>
          <SettingRow
            icon={{ icon: 'contrast-outline', tone: 'amber' }}
            title="Theme"
            lines={['Auto follows your phone.']}
          >
            <Choice
              label="Theme"
              options={APPEARANCE_OPTIONS}
              value={appearance}
              onChange={theme => save({ appearance: theme })}
            />
          </SettingRow>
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
