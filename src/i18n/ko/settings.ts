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
  damagedData: {
    title: '손상된 데이터',
    detail: '한곡이 읽지 못한 저장 데이터',
    message:
      '읽지 못한 내용을 따로 보관해 뒀어요. 텍스트로 공유해서 노래와 메모를 찾아보거나 문의할 때 보낼 수 있어요. 검색어와 이메일 주소가 들어 있을 수 있어요.',
    share: '텍스트로 공유',
    sharePart: '나눠서 공유 ({{partNumber}}/{{partCount}})',
    delete: '손상된 데이터 삭제',
    deleteTitle: '손상된 데이터를 삭제할까요?',
    deleteMessage: '삭제하면 되돌릴 수 없어요. 즐겨찾기와 설정은 그대로 남아요.',
    deleteFailed: '손상된 데이터를 삭제하지 못했어요',
  },
  privacy: {
    heading: '개인정보',
    title: '개인정보 이용 안내',
    policy: '개인정보 처리방침',
    summary: '한곡은 이용 기록을 분석하거나 광고 추적을 하지 않아요.',
    search: {
      title: '노래 검색',
      detail:
        '검색어는 이 휴대폰에만 남아요. ‘가사로 찾아보기’를 누를 때만 계정 정보 없이 한곡 서버로 보내고, 서버는 보관하지 않아요.',
    },
    backup: {
      title: '계정과 백업',
      detail:
        '이메일 주소와 마지막 백업(즐겨찾기, 메모, 부른 기록, 내 최고음)을 계정을 삭제할 때까지 보관해요.',
    },
    videos: {
      title: '가사와 영상',
      detail:
        '열어 본 곡과 영상 검색어, IP 주소가 계정 정보 없이 한곡 서버와 영상 사이트에 전달돼요.',
    },
    voice: {
      title: '음성 검색',
      detail:
        '휴대폰의 음성 인식 기능이 목소리를 Apple이나 Google로 보낼 수 있어요. 한곡은 받지 않아요.',
    },
    purchase: { title: '구매', detail: '스토어 영수증은 확인만 하고 보관하지 않아요.' },
  },
};
