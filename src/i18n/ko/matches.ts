import type { matches as english } from '../en/matches';
import type { Translation } from '../translation';

export const matches: Translation<typeof english> = {
  notMatched: '{{brand}} 번호 미확인',
};
