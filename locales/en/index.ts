import { access } from './access';
import { cache } from './cache';
import { category } from './category';
import { changes } from './changes';
import { common } from './common';
import { dashboard } from './dashboard';
import { duplicates } from './duplicates';
import { emptyFolders } from './emptyFolders';
import { files } from './files';
import { filters } from './filters';
import { formats } from './formats';
import { heatmap } from './heatmap';
import { history } from './history';
import { move } from './move';
import { notices } from './notices';
import { notScanned } from './notScanned';
import { protection } from './protection';
import { reasons } from './reasons';
import { review } from './review';
import { savedLists } from './savedLists';
import { scan } from './scan';
import { settings } from './settings';
import { shell } from './shell';
import { shred } from './shred';
import { suggestions } from './suggestions';
import { trash } from './trash';
import { viewer } from './viewer';

export const en = {
  access,
  cache,
  category,
  changes,
  common,
  dashboard,
  duplicates,
  emptyFolders,
  files,
  filters,
  formats,
  heatmap,
  history,
  move,
  notices,
  notScanned,
  protection,
  reasons,
  review,
  savedLists,
  scan,
  settings,
  shell,
  shred,
  suggestions,
  trash,
  viewer,
};
