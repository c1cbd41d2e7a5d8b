export const premium = {
  title: 'プレミアム',
  headline: '備蓄をまるごと登録',
  statuses: {
    free: '無料プラン',
    expired: 'プレミアムは終了しました',
    trial: '無料体験中です',
    active: 'プレミアムを利用中です',
  },
  usage: '{{limit}}品目中{{itemCount, number}}品目を登録済み',
  reasons: { addItem: '追加すると上限を超えます', import: '取り込むと上限を超えます' },
  benefits: {
    unlimited: '品目数の上限なく追加・取り込み',
    itemsStay: '解約しても登録した品目はそのまま',
    noAds: 'これまでどおり広告も会員登録もなし',
  },
  plans: { monthly: '月額', yearly: '年額' },
  prices: { monthly: '{{price}} / 月', yearly: '{{price}} / 年' },
  billingPeriods: { monthly: '毎月のお支払い', yearly: '毎年のお支払い' },
  recurringPrices: { monthly: '月額{{price}}', yearly: '年額{{price}}' },
  saving: '{{percent}}%お得',
  startTrial: '2週間の無料体験を始める',
  subscribe: 'プレミアムに登録',
  trialDisclosure:
    '2週間は無料、その後は{{price}}です。ストアのアカウントで解約するまで自動更新されます。',
  disclosure: '{{price}}です。ストアのアカウントで解約するまで自動更新されます。',
  restore: '購入を復元',
  terms: '利用規約',
  privacy: 'プライバシー',
  manage: 'サブスクリプションを管理',
  loadingPrices: '価格を読み込み中',
  waitingForStore: 'ストアに確認中',
  periodEnds: { trial: '{{date}}まで無料', active: '{{date}}までお支払い済み' },
  resumeAddItem: 'プレミアムが有効になりました。「保存」で追加できます。',
  resumeImport: 'プレミアムが有効になりました。「確定する」で取り込めます。',
  notices: {
    network: {
      title: '購入にはネット接続が必要です',
      message: 'ストアに接続できません。プランはそのままです。',
    },
    storeUnavailable: {
      title: 'ストアを利用できません',
      message: '端末のアプリストアにログインしているかご確認ください。',
    },
    cancelled: { title: '購入をキャンセルしました', message: 'プランは変わっていません。' },
    refused: {
      title: '購入を完了できませんでした',
      message: 'プランは変わっていません。ストアのお支払い方法をご確認ください。',
    },
    pending: {
      title: '承認を待っています',
      message: '承認またはお支払いが済むと、プレミアムが始まります。',
    },
    nothingToRestore: {
      title: '復元できる購入がありません',
      message: 'このアカウントに有効なサブスクリプションはありません。',
    },
  },
};
