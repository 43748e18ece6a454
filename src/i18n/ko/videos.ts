import type { videos as english } from '../en/videos';
import type { Translation } from '../translation';

export const videos: Translation<typeof english> = {
  play: '노래방 영상 재생',
  sectionTitle: '노래방 영상',
  moreVideos: '다른 영상',
  loadingVideo: '영상을 불러오고 있어요',
  connectionTitle: '영상을 보려면 인터넷이 필요해요',
  connectionMessage: '연결을 확인하고 다시 시도해 주세요.',
  emptyTitle: '영상을 찾지 못했어요',
  emptyMessage: '철자를 바꾸거나 더 짧게 검색해 보세요.',
  editSearch: '검색어 바꾸기',
  blocked: '여기서는 재생할 수 없어요',
  nextVideo: '다음 영상',
  openExternally: '다른 앱에서 열기',
  openFailed: '영상을 열지 못했어요',
  fullScreen: '전체 화면',
  exitFullScreen: '전체 화면 끝내기',
  saveWithFavorite: '즐겨찾기에 영상 저장',
  saved: '저장됨',
};
