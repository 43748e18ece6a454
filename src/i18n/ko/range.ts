import type { range as english } from '../en/range';
import type { Translation } from '../translation';

export const range: Translation<typeof english> = {
  songNote: '최고음',
  userNote: '내 최고음',
  markers: { song: '노래', user: '나' },
  notSet: '설정 안 함',
  unknownRange: '내 최고음을 정하면 맞는 키를 알려 드려요',
  setYours: '내 최고음 설정',
  above_other: '내 최고음보다 {{count}}키 높아요',
  below_other: '내 최고음보다 {{count}}키 낮아서 원키로 부를 수 있어요',
  equal: '내 최고음과 딱 같아요',
  beyondKeyLimit: '내 최고음보다 {{count}}키 높아서 {{limit}}키를 다 내려도 안 맞아요',
  savedKeyTooHigh: '저장한 키로는 내 최고음을 넘어요',
  useKey: '{{key}}로 저장',
  useOriginalKey: '원키로 저장',
  keySaved: '{{key}}로 저장했어요',
  addedToFolder: '{{name}}에 담고 {{key}}로 저장했어요',
  settingsHeading: '음역대',
  sheet: {
    instruction: '낼 수 있는 가장 높은 음을 눌러 주세요.',
    chooseSong: '노래로 정하기',
    chooseSongDetail: '겨우 올라가는 곡을 골라요',
    remove: '삭제',
  },
  songChoice: {
    title: '노래로 정하기',
    instruction: '원키로 겨우 올라가는 곡을 눌러 주세요.',
    saved: '내 최고음을 정했어요: {{note}}',
  },
  list: {
    title: '내 음역대',
    upTo: '{{note}}까지',
    change: '변경',
    setNote: '내 최고음 설정',
    changeNote: '내 최고음 변경',
    unsetTitle: '어디까지 올라가나요?',
    unsetMessage: '건반에서 음을 고르거나, 겨우 올라가는 노래를 골라 주세요.',
    emptyTitle: '{{note}}까지인 곡이 없어요',
    emptyMessage: '최고음 정보가 있는 곡만 나와요.',
  },
  noNotes: {
    title: '{{brand}}에는 최고음 정보가 없어요',
    message: '이 기기의 곡에는 아직 최고음이 등록되지 않았어요.',
    action: '돌아가기',
  },
};
