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
  moreRecentSongs_other: '{{count}}곡 더 보기',
  firstResults: '상위 {{count}}곡만 표시',
  similarResults: '비슷한 검색 결과',
  offlineResults: '오프라인 결과',
  soundsLike: '‘{{query}}’ 발음으로 찾은 곡',
  moreSongs: '다른 곡',
  moreVersions_other: '다른 버전 {{count, number}}개',
  otherBrand: '{{brand}}에서는 못 찾았고, {{otherBrand}}에 있어요',
  truncated: '맞는 곡이 더 있어요. 검색어를 더 입력해 보세요.',
  searchVideos: '영상으로 찾아보기',
  noResults: {
    title: '검색 결과가 없어요',
    message: '초성이나 더 짧은 단어로 찾아보세요.',
  },
  hints: {
    heading: '이렇게 찾아보세요',
    initials: { title: '초성만 입력', detail: '밤편지를 찾아요' },
    alias: { title: '한글·영문 이름 모두', detail: '아이유도 함께 찾아요' },
    combined: { title: '가수와 제목을 함께', detail: '순서는 상관없어요' },
  },
};
