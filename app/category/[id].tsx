import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RequireAccess } from '@/components/access/RequireAccess';
import { CategoryScreen } from '@/components/category/CategoryScreen';
import { LIST_ICONS } from '@/components/icons';
import { CATEGORIES } from '@/types/storage';

export default function CategoryRoute(): ReactElement {
  const { id } = useLocalSearchParams();
  const category = CATEGORIES.find(known => known === id);
  if (!category) return <Redirect href="/" />;
  return (
    <RequireAccess title={LIST_ICONS[category].title}>
      <CategoryScreen category={category} />
    </RequireAccess>
  );
}
