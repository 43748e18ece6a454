import type { voice as english } from '../en/voice';
import type { Translation } from '../translation';

export const voice: Translation<typeof english> = {
  start: '음성으로 검색',
  permissionDenied: '음성 검색에는 마이크 권한이 필요해요',
  openSettings: '설정 열기',
  starting: '잠시만요',
  listening: '듣고 있어요',
  speakNow: '지금 말해 주세요',
  hint: '노래 제목이나 가수를 말해 보세요',
  language: '말할 언어',
  searchNow: '바로 검색',
  failures: {
    no_speech: {
      title: '잘 듣지 못했어요',
      message: '휴대폰을 가까이 대고 다시 말해 주세요.',
    },
    network: {
      title: '인터넷 연결이 필요해요',
      message: '직접 입력하면 지금도 검색할 수 있어요.',
    },
    unavailable: {
      title: '음성 검색을 쓸 수 없어요',
      message: '휴대폰 설정에서 이 언어의 음성 입력을 켜 주세요.',
    },
    service_permission_denied: {
      title: '음성 인식 서비스에 마이크 권한이 없어요',
      message: '휴대폰 설정에서 음성 입력 앱(보통 Google)의 마이크 권한을 허용해 주세요.',
    },
    recognition_failed: {
      title: '음성 검색이 멈췄어요',
      message: '다른 앱이 마이크를 쓰고 있는지 확인해 주세요.',
    },
  },
};
