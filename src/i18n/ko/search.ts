import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  fieldLabel: '노래 검색',
  placeholder: '제목, 가수, 번호, 초성',
  shortPlaceholder: '제목, 가수, 초성',
  filterLabel: '목록에서 찾기',
  clearField: '검색어 지우기',
  recentSearches: '최근 검색어',
  clearRecent: '전체 삭제',
  recentCleared: '최근 검색어를 지웠어요',
  moreRecentSongs_other: '{{count}}곡 더 보기',
  firstResults: '상위 {{count}}곡만 표시',
  similarResults: '비슷한 검색 결과',
  offlineResults: '오프라인 결과',
  soundsLike: '‘{{query}}’ 발음으로 찾은 곡',
  artist: '가수',
  moreSongs: '다른 곡',
  moreVersions_other: '다른 버전 {{count, number}}개',
  otherBrand: '{{brand}}에서는 못 찾았고, {{otherBrand}}에 있어요',
  truncated: '맞는 곡이 더 있어요. 검색어를 더 입력해 보세요.',
  searchVideos: '영상으로 찾아보기',
  noResults: {
    title: '검색 결과가 없어요',
    message: '초성이나 더 짧은 단어로 찾아보세요.',
  },
  lyrics: {
    action: '가사로 찾아보기',
    title: '가사 검색',
    empty: {
      title: '맞는 가사가 없어요',
      message: '확실한 부분만 입력해 보세요. 가사가 없는 곡도 있어요.',
    },
    invalid: {
      title: '가사 한 소절을 입력해 주세요',
      message: '3자부터 100자까지 찾을 수 있어요.',
    },
    offline: { title: '가사 검색은 인터넷이 필요해요', message: '연결되면 바로 찾아 드려요.' },
    limited: { title: '가사 검색을 너무 많이 했어요', message: '1분 뒤에 다시 시도해 주세요.' },
    failed: {
      title: '가사를 검색하지 못했어요',
      message: '인터넷 연결을 확인하고 다시 시도해 주세요.',
    },
  },
};
