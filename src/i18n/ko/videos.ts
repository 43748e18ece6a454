import type { videos as english } from '../en/videos';
import type { Translation } from '../translation';

export const videos: Translation<typeof english> = {
  play: '노래방 영상 재생',
  listenToOriginal: '원곡 듣기',
  sectionTitle: '노래방 영상',
  moreVideos: '다른 영상',
  credit: '영상 제공: {{name}}',
  terms: '이용약관',
  search: {
    offline: {
      title: '영상을 보려면 인터넷이 필요해요',
      detail: '다시 연결되면 바로 불러올게요.',
    },
    unreachable: {
      title: '영상을 보려면 인터넷이 필요해요',
      detail: '연결을 확인하고 다시 시도해 주세요.',
    },
    deferred: {
      title: '영상을 찾아볼까요?',
      detail: '오늘 남은 영상 검색 횟수가 적어서, 누를 때만 검색해요.',
    },
    limited: {
      title: '영상 검색 한도에 도달했어요',
      detail: '휴대폰 연결 문제는 아니에요. 나중에 다시 시도해 주세요.',
    },
    down: {
      title: '지금은 영상 검색이 안 돼요',
      detail: '휴대폰 연결 문제는 아니에요. 잠시 후 다시 시도해 주세요.',
    },
    empty: {
      title: '영상을 찾지 못했어요',
      detail: '영상 사이트에 이 곡의 검색 결과가 없어요.',
    },
  },
  findVideos: '영상 찾기',
  searchOnPlatform: '{{name}}에서 검색',
  editSearch: '검색어 바꾸기',
  editSearchHint: '철자를 바꾸거나 더 짧게 검색해 보세요.',
  loadingVideo: '영상을 불러오고 있어요',
  loadFailed: '영상을 불러오지 못했어요',
  playsWhenOnline: '다시 연결되면 바로 재생할게요.',
  blocked: '여기서는 재생할 수 없어요',
  nextVideo: '다음 영상',
  openExternally: '다른 앱에서 열기',
  fullScreen: '전체 화면',
  exitFullScreen: '전체 화면 끝내기',
  playlist: {
    practice: '연습하기',
    previous: '이전 곡',
    next: '다음 곡',
    repeat: { off: '반복 안 함', all: '전체 반복', one: '한 곡 반복' },
    lists: '곡 목록 또는 영상 목록',
    position: '{{position, number}}/{{total, number}}',
    earlierSongs: '앞의 곡',
    noVideo: '아직 영상이 없어요',
    skipping: '이 곡은 건너뛸게요…',
    finished: '마지막 곡까지 재생했어요',
    restart: '처음부터 다시',
    leave: '연습 끝내기',
  },
  saveWithFavorite: '즐겨찾기에 영상 저장',
  saved: '영상을 저장했어요',
  removed: '저장한 영상을 뺐어요',
  needsFolder: '영상을 저장할 폴더를 골라 주세요.',
};
