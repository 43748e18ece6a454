import type { en } from '../en/messages';
import type { Translation } from '../translation';
import { account } from './account';
import { ads } from './ads';
import { browse } from './browse';
import { catalog } from './catalog';
import { common } from './common';
import { favorites } from './favorites';
import { history } from './history';
import { listImport } from './list-import';
import { matches } from './matches';
import { queue } from './queue';
import { range } from './range';
import { search } from './search';
import { settings } from './settings';
import { songActions } from './song-actions';
import { videos } from './videos';
import { voice } from './voice';

export const ko: Translation<typeof en> = {
  account,
  ads,
  browse,
  catalog,
  common,
  favorites,
  history,
  listImport,
  matches,
  queue,
  range,
  search,
  settings,
  songActions,
  videos,
  voice,
};
