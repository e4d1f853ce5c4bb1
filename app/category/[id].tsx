import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { CategoryScreen } from '@/components/category/CategoryScreen';
import { useWords } from '@/hooks/useWords';
import { CATEGORIES } from '@/types/storage';

export default function CategoryRoute(): ReactElement {
  const t = useWords();
  const { id } = useLocalSearchParams();
  const category = CATEGORIES.find(known => known === id);
  if (!category) return <Redirect href="/" />;
  return (
    <RequireAccess title={t(`category.names.${category}`)}>
      <CategoryScreen category={category} />
    </RequireAccess>
  );
}
