import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useWords } from '@/hooks/useWords';
import {
  LONGEST_LIST_NAME,
  MOST_SAVED_LISTS,
  type SaveProblem,
} from '@/services/storage/savedLists';

interface Props {
  firstName: string;
  save(name: string): Promise<SaveProblem | null>;
  onClose(isSaved: boolean): void;
  children: ReactNode;
}

const LIMITS = { longest: LONGEST_LIST_NAME, most: MOST_SAVED_LISTS };

export function NameForm({ firstName, save, onClose, children }: Props): ReactElement {
  const t = useWords();
  const [name, setName] = useState(firstName);
  const {
    mutate,
    isPending,
    data: problem,
  } = useMutation({
    mutationFn: () => save(name),
    onSuccess: found => found === null && onClose(true),
  });
  const submit = (): unknown => isPending || mutate();
  return (
    <Card>
      <Text variant="strong">{t('savedLists.name')}</Text>
      <TextField
        autoFocus
        selectTextOnFocus
        aria-label={t('savedLists.name')}
        value={name}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <Banner kind="error" message={problem && t(`savedLists.problems.${problem}`, LIMITS)} />
      <ButtonRow>
        <Button grow kind="soft" title={t('common.cancel')} onPress={() => onClose(false)} />
        <Button grow title={t('savedLists.confirm')} onPress={submit} />
      </ButtonRow>
      {children}
    </Card>
  );
}
