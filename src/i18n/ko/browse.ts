import type { browse as english } from '../en/browse';
import type { Translation } from '../translation';

export const browse: Translation<typeof english> = {
  heading: '둘러보기',
  bestKnownFirst: '유명한 곡부터',
  filterLabel: '목록에서 찾기',
  notDownloaded: '곡 목록을 새로 받으면 둘러보기 목록이 나와요.',
  missingList: {
    title: '{{brand}}에는 이 목록이 없어요',
    message: '노래방 기기를 바꾸거나 다른 목록을 골라 보세요.',
    action: '다른 목록 보기',
  },
  pick: {
    action: '한 곡 골라줘',
    randomSong: '랜덤으로 한 곡 뽑기',
    title: '이 노래 어때요?',
    again: '다시 뽑기',
    openSong: '노래 보기',
    noneLeft: '오늘은 더 추천할 곡이 없어요',
    noneLeftDetail: '목록을 둘러보거나 노래를 검색해 보세요.',
    reasons: {
      favorite: '{{date}}에 마지막으로 부른 즐겨찾기 곡이에요',
      unsungFavorite: '아직 부른 기록이 없는 즐겨찾기 곡이에요',
      sungArtist: '불러 본 가수 {{artist}}의 인기곡이에요',
      favoriteArtist: '즐겨찾기에 있는 가수 {{artist}}의 인기곡이에요',
      popular: '노래방에서 많이 부르는 곡이에요',
      repeat: '여기 있는 곡은 오늘 한 번씩 다 나왔어요',
    },
  },
};
