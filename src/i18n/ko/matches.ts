import type { matches as english } from '../en/matches';
import type { Translation } from '../translation';

export const matches: Translation<typeof english> = {
  notMatched: '{{brand}} 번호 미확인',
  find: '비슷한 노래 중에서 골라 주세요',
  userMatch: '{{brand}} {{number}}번으로 직접 연결했어요',
  change: '바꾸거나 해제하기',
  title: '{{brand}}에서 찾기',
  closest: '{{brand}}의 비슷한 노래',
  noneClose: '비슷한 노래를 찾지 못했어요',
  noneCloseDetail: '{{brand}}에서 제목이나 가수를 다른 표기로 검색해 보세요.',
  saved: '{{brand}} {{number}}번으로 연결했어요',
  remove: '해제',
  removed: '연결을 해제했어요',
};
