import type { ads as english } from '../en/ads';
import type { Translation } from '../translation';

export const ads: Translation<typeof english> = {
  badge: '광고',
  closeAd: '광고 닫기',
  learnMore: '자세히 보기',
  promotion: {
    headline: '광고 없이 노래만 즐겨요',
    body: '한 번만 결제하면 배너와 전면 광고가 모두 사라져요. 구독이 아니에요.',
  },
  report: {
    title: '광고 신고',
    reasons: {
      inappropriate: '불쾌하거나 부적절해요',
      age_inappropriate: '내 연령에 맞지 않아요',
      misleading: '허위이거나 사기 같아요',
      other: '다른 문제가 있어요',
    },
    targeting: '광고는 앱의 언어만 보고 골라요. 신고에 내 정보는 담기지 않아요.',
    sent: '광고를 신고했어요. 고마워요.',
    failed: '신고를 보내지 못했어요. 다시 시도해 주세요.',
  },
  sectionTitle: '광고',
  removeAds: '광고 제거',
  restorePurchase: '구매 복원',
  adsRemoved: '광고 제거 완료',
  thanks: '한곡을 응원해 주셔서 고마워요',
  pendingDetail: '결제 승인을 기다리고 있어요',
  unverifiedDetail: '구매를 확인하고 있어요',
  toasts: {
    purchased: '광고를 제거했어요. 고마워요!',
    restored: '구매를 복원했어요',
    pending: '결제 대기 중이에요. 승인되면 광고가 사라져요.',
    unverified: '아직 구매를 확인하지 못했어요. 자동으로 다시 확인할게요.',
    notPurchased: '복원할 구매 내역이 없어요',
    refunded: '이미 환불된 구매예요',
    unavailable: '지금은 광고 제거를 구매할 수 없어요',
    storeFailed: '스토어에 연결하지 못했어요',
    serverFailed: '한곡 서버에 연결하지 못했어요. 결제는 되지 않았어요.',
    offline: '인터넷에 연결한 뒤 다시 시도해 주세요',
  },
};
