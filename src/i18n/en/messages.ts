import { account } from './account';
import { ads } from './ads';
import { catalog } from './catalog';
import { common } from './common';
import { favorites } from './favorites';
import { history } from './history';
import { matches } from './matches';
import { queue } from './queue';
import { search } from './search';
import { settings } from './settings';
import { songActions } from './song-actions';
import { videos } from './videos';
import { voice } from './voice';

export const en = {
  account,
  ads,
  catalog,
  common,
  favorites,
  history,
  matches,
  queue,
  search,
  settings,
  songActions,
  videos,
  voice,
};
