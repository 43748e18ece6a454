import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  textSize: '글자 크기',
  textScales: { S: '작게', M: '보통', L: '크게' },
  sampleSong: { title: '노래 제목', artist: '가수' },
  storage: '저장 공간',
  clearCache: {
    action: '캐시 삭제',
    detail: '곡 목록, 가사, 영상 목록',
    title: '캐시를 삭제할까요?',
    message:
      '곡 목록과 가사, 영상 목록을 다시 받아야 하고, 그 전에는 차트와 검색을 쓸 수 없어요. 즐겨찾는 곡과 그 가사, 설정, 로그인은 그대로 남아요.',
    done: '캐시를 삭제했어요',
    failed: '캐시를 삭제하지 못했어요',
  },
};
