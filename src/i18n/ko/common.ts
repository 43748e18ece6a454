import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  save: '저장',
  retry: '다시 시도',
  tryAgain: '다시 시도',
  undo: '되돌리기',
  earlierUndo_other: '앞의 {{count}}건도 되돌릴 수 있어요',
  loading: '불러오는 중',
  limitReached: '더 추가할 수 없어요',
  saveFailed: '저장하지 못했어요. 저장 공간을 확인해 주세요.',
  updateToSave: '저장하지 못했어요. 한곡을 최신 버전으로 업데이트해 주세요.',
  shareFailed: '공유 화면을 열지 못했어요',
  linkFailed: '링크를 열지 못했어요',
  songCount_other: '{{count, number}}곡',
  todayAt: '오늘 {{time}}',
  tabs: {
    Charts: '차트',
    Search: '검색',
    Favorites: '즐겨찾기',
    Settings: '설정',
  },
  crash: {
    title: '문제가 생겼어요',
    message: '즐겨찾기는 이 휴대폰에 그대로 있어요.',
    shareDetails: '오류 내용 공유',
  },
};
