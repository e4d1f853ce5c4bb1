import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { FileListScreen } from '@/components/files/FileListScreen';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSavedLists } from '@/hooks/useSavedLists';
import { usePathFormat } from '@/hooks/useVolume';
import { useWords } from '@/hooks/useWords';

import { NameForm } from './NameForm';
import { scopeLabelsOf } from './scopeWords';

export function SavedListScreen({ id }: { id: unknown }): ReactElement | null {
  const t = useWords();
  const { lists, rename, remove } = useSavedLists();
  const formatPath = usePathFormat();
  const [isEditing, setIsEditing] = useState(false);
  const list = lists.find(saved => saved.id === id);
  const isGone = !list;
  useEffect(() => {
    if (isGone) router.dismissTo('/suggestion');
  }, [isGone]);
  if (!list) return null;

  return isEditing ? (
    <Screen title={list.name} onBack={() => setIsEditing(false)}>
      <NameForm
        firstName={list.name}
        save={name => rename(list, name)}
        onClose={() => setIsEditing(false)}
      >
        <Button
          kind="softDanger"
          title={t('savedLists.remove')}
          onPress={() => void remove(list)}
        />
        <Text variant="caption">{t('savedLists.filesStay')}</Text>
      </NameForm>
    </Screen>
  ) : (
    <FileListScreen
      title={list.name}
      filter={list.filter}
      rules={scopeLabelsOf(list.filter, formatPath)}
      action={
        <IconButton
          icon="pencil-outline"
          label={t('savedLists.edit')}
          onPress={() => setIsEditing(true)}
        />
      }
      whenEmpty={{ title: t('savedLists.emptyTitle'), body: t('savedLists.emptyBody') }}
    />
  );
}
