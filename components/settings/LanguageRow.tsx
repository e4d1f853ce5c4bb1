import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RadioRows } from '@/components/ui/RadioRows';
import { Row } from '@/components/ui/Row';
import { useSettings } from '@/hooks/useSettings';
import { useWords } from '@/hooks/useWords';
import { LANGUAGE_TABLE } from '@/locales/languages';
import { space } from '@/theme/layout';
import { LANGUAGES } from '@/types/languages';

export function LanguageRow(): ReactElement {
  const t = useWords();
  const { language, update } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const nameOf = (value: typeof language): string =>
    value === 'auto' ? t('settings.phoneLanguage') : LANGUAGE_TABLE[value].name;
  return (
    <View>
      <Row
        icon={{ icon: 'language-outline', tone: 'blue' }}
        title={t('settings.language')}
        lines={[nameOf(language)]}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />}
        control={{ 'aria-expanded': isOpen }}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={{ padding: space.screen, paddingTop: 0 }}>
          <RadioRows
            label={t('settings.language')}
            options={(['auto', ...LANGUAGES] as const).map(value => ({
              value,
              title: nameOf(value),
            }))}
            value={language}
            onChange={value => update({ language: value })}
          />
        </View>
      )}
    </View>
  );
}
