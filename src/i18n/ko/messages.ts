import { account } from './account';
import { ads } from './ads';
import { catalog } from './catalog';
import { common } from './common';
import { favorites } from './favorites';
import { matches } from './matches';
import { queue } from './queue';
import { search } from './search';
import { settings } from './settings';
import { videos } from './videos';
import { voice } from './voice';

export const ko = {
  account,
  ads,
  catalog,
  common,
  favorites,
  matches,
  queue,
  search,
  settings,
  videos,
  voice,
};
