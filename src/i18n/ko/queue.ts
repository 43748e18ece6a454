import type { queue as english } from '../en/queue';
import type { Translation } from '../translation';

export const queue: Translation<typeof english> = {
  add: '부를 곡에 추가',
  added: {
    new: '‘{{title}}’ 부를 곡에 추가했어요',
    queued: '‘{{title}}’ 한 번 더 추가했어요. 이미 부를 곡에 있는 노래예요.',
    sung: '‘{{title}}’ 한 번 더 추가했어요. 오늘 이미 부른 노래예요.',
  },
  addedSongs_other: '부를 곡에 {{count, number}}곡을 추가했어요',
  withRepeats_other: '{{message}}. {{count, number}}곡은 중복이에요.',
  addedPart:
    '{{total, number}}곡 중 {{added, number}}곡을 추가했어요. 부를 곡은 {{limit}}곡까지 담을 수 있어요.',
  limitReached: '부를 곡은 {{limit}}곡까지 담을 수 있어요. 먼저 부르거나 몇 곡을 빼 주세요.',
  unreadableTitle: '부를 곡을 열지 못했어요',
};
