import type { history as english } from '../en/history';
import type { Translation } from '../translation';

export const history: Translation<typeof english> = {
  title: '부른 기록',
  tileHint: '내가 부른 노래',
  nightCount_other: '{{count, number}}일',
  number: '{{value, number}}',
  totals: {
    performances_other: '부른 횟수',
    nights_other: '부른 날',
    songs_other: '부른 노래',
  },
  orders: { byNight: '날짜별', mostSung: '많이 부른 순' },
  tonight: '오늘',
  queueAgain: '다시 부르기',
  firstTime: '처음',
  nthTime_ordinal_other: '{{count, number}}번째',
  times_other: '{{count, number}}번',
  sungOn_other: '{{count, number}}번 불렀어요 · 최근 {{date}}',
  sungTonight_other: '오늘까지 {{count, number}}번 불렀어요',

  remove: '기록에서 삭제',
  removeAll: '{{count, number}}번의 기록 모두 삭제',
  options: '부른 기록 메뉴',
  clear: '기록 전체 삭제',
  clearTitle: '부른 기록을 모두 삭제할까요?',
  clearMessage: '부른 날짜와 횟수가 모두 지워져요. 즐겨찾기와 부를 곡은 그대로 남아요.',
  cleared: '부른 기록을 삭제했어요',
  notRecorded: '부른 기록에는 남기지 못했어요.',

  empty: {
    title: '부른 노래가 여기에 쌓여요',
    message: '부를 곡에서 ‘불렀어요’를 누르거나, 노래 메뉴에서 ‘이 노래 불렀어요’를 골라 보세요.',
    action: '부를 곡 열기',
  },
  unreadableTitle: '부른 기록을 열지 못했어요',
  newerTitle: '부른 기록을 열려면 한곡을 업데이트해 주세요',
  newerMessage: '더 새로운 버전의 한곡에서 저장한 기록이에요. 이 휴대폰에 그대로 남아 있어요.',
  damageTitle: '부른 기록 일부를 읽지 못했어요',
  damageMessage: '설정에서 손상된 데이터를 공유할 수 있어요.',
};
