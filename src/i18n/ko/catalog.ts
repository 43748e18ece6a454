import type { catalog as english } from '../en/catalog';
import type { Translation } from '../translation';

export const catalog: Translation<typeof english> = {
  brandSwitch: '노래방 기기',
  brandNames: { KY: '금영' },
  favorite: '즐겨찾는 곡',
  unknownArtist: '가수 미상',
  charts: { new: '신곡', popular: '인기곡', classic: '애창곡' },
  offline: '오프라인 – {{date}} 업데이트',
  downloading: '곡 목록을 받고 있어요',
  downloadPaused: '다운로드가 멈췄어요',
  incomplete: '목록을 다 받지 못해 빠진 곡이 있을 수 있어요',
  songCountSoFar_other: '지금까지 {{count, number}}곡',
  noCache: {
    title: '처음 한 번만 인터넷에 연결해 주세요',
    message: '곡 목록을 받아 두면 인터넷 없이도 차트와 검색을 쓸 수 있어요.',
  },
  serverError: {
    title: '지금은 곡 목록을 받을 수 없어요',
    message: '서버에 문제가 있어요. 자동으로 다시 시도할게요.',
  },
  unreachable: {
    title: '곡 목록을 받지 못했어요',
    message: '서버가 응답하지 않아요. 자동으로 다시 시도할게요.',
  },
  unreadable: {
    title: '곡 목록을 열지 못했어요',
    message: '지워진 것은 없어요. 다시 시도하거나 앱을 다시 열어 주세요.',
  },
  storageFull: {
    title: '곡 목록을 저장할 공간이 부족해요',
    message: '저장 공간을 60MB쯤 비운 뒤 다시 시도해 주세요.',
  },
  refreshFailed: '곡 목록을 업데이트하지 못했어요',
  emptyChart: {
    title: '아직 이 차트에는 곡이 없어요',
    message: '검색에서는 모든 곡을 찾을 수 있어요.',
  },
  searchSongs: '노래 검색',
  song: {
    released: '{{date}} 발매',
    machineNumber: '곡 번호 · {{brand}}',
    allSongsBy: '{{artist}} 노래 모두 보기',
    series: '{{series}} OST',
    otherNames: '다른 이름',
    otherVersions: '다른 버전',
    missingTitle: '목록에 없는 곡이에요',
    missingMessage: '노래방 기기에서 빠진 곡일 수 있어요.',
  },
  artist: { noSongs: '이 가수의 곡이 없어요' },
  lyrics: {
    heading: '가사',
    unavailable: '가사를 볼 수 없어요',
    needsConnection: '인터넷에 연결하면 찾아볼게요.',
    loadFailed: '가사를 불러오지 못했어요.',
    showAll: '전체 보기',
    showLess: '접기',
  },
};
