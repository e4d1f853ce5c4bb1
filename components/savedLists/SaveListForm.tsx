import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useSavedLists } from '@/hooks/useSavedLists';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';
import type { FileFilter } from '@/services/storage/query/fileFilter';

import { NameForm } from './NameForm';
import { suggestedNameOf } from './scopeWords';

export function SaveListForm({
  filter,
  onClose,
}: {
  filter: FileFilter;
  onClose(): void;
}): ReactElement {
  const t = useWords();
  const { add } = useSavedLists();
  const formatPath = usePathFormat();
  const [isSaved, setIsSaved] = useState(false);
  if (isSaved) return <Banner kind="success" message={t('savedLists.saved')} onDismiss={onClose} />;
  return (
    <NameForm
      firstName={suggestedNameOf(filter, formatPath)}
      save={name => add(name, filter)}
      onClose={saved => (saved ? setIsSaved(true) : onClose())}
    >
      <Text variant="caption">{t('savedLists.about')}</Text>
    </NameForm>
  );
}
