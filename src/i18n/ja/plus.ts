import type { Translation } from '../Translation';
import type { en } from '../en';
import { legal } from './legal';

export const plus: Translation<typeof en.plus> = {
  title: 'Kotsulog Plus',
  appStore: 'App Store',
  googlePlay: 'Google Play',
  headline: '決めたら、あとはコツコツ',
  tagline: '勉強の予定を、毎週の習慣に。',
  thanks: 'Kotsulogへの応援、ありがとうございます。',
  pausedTagline: 'オンラインで購入を確認できれば再開します。',
  benefits: {
    repeat: { title: '予定の繰り返し', description: '毎日でも、好きな曜日だけでも' },
    reminders: { title: '予定のリマインダー', description: '始める前に通知でお知らせ' },
    report: { title: '週間レポート', description: '予定と実績を科目別・曜日別に' },
    noAds: { title: '広告なし', description: '勉強だけに集中できます' },
  },
  entitlements: { free: '無料プラン', plusMonthly: '月額', plusLifetime: '買い切り' },
  chooseProduct: '料金プラン',
  products: {
    plusMonthly: {
      period: '1か月ごと',
      purchase: '月額{{price}}で始める',
      terms: '解約するまで毎月自動で更新されます。',
      owned: '月額プラン利用中',
      paused: '月額プラン一時停止中',
      manageHint: '更新日の確認や解約ができます',
    },
    plusLifetime: {
      period: 'お支払いは1回',
      purchase: '買い切りで購入（{{price}}）',
      terms: 'お支払いは1回だけ。更新はありません。',
      owned: '買い切りプラン利用中',
      paused: '買い切りは一時停止中',
      manageHint:
        '月額プランを使っていた場合は、請求が続かないように、ここから忘れずに解約してください。',
    },
  },
  upgradeTerms: '購入後、月額プランの解約が必要です。',
  cancelSubscription:
    '請求が続かないように、月額プランを解約してください。買い切りを購入しても自動では解約されません。',
  cancelPendingSubscription:
    '保留中の月額プランの購入が完了した場合は、請求が続かないように解約してください。',
  pendingDialog: {
    title: '保留中の購入があります',
    message:
      '{{pendingProduct}}プランが保留中です。{{product}}も購入すると、両方の料金がかかることがあります。',
    confirmLabel: 'それでも購入する',
    cancelLabel: '完了を待つ',
  },
  renewalTerms:
    'お支払いは{{storefront}}を通じて行われます。月額プランは、更新日の24時間前までに{{storefront}}で解約しないかぎり自動で更新されます。18歳未満の方は、購入前に保護者の同意を得てください。',
  freeTierNote:
    '記録、タイマー、参考書、テスト、1回ごとの予定は無料で使えます。Plusが終了してもデータは消えません。',
  loadPrices: '価格を読み込む',
  checkAgain: 'もう一度確認する',
  restore: '購入を復元',
  manageSubscription: 'サブスクリプションを管理',
  manageFailed: '管理画面を開けませんでした。\n{{storefront}}から確認してください。',
  progress: {
    getProducts: '価格を確認中…',
    purchaseProduct: '購入手続き中…',
    restorePurchases: '購入を確認中…',
  },
  results: {
    plusMonthlyPending: '月額プランは承認・お支払い待ちです。完了すると自動で始まります。',
    plusLifetimePending: '買い切りプランは承認・お支払い待ちです。完了すると自動で始まります。',
    restored: '購入を復元しました。',
    nothingToRestore:
      '復元できる購入がありません。Plusを購入したアカウントで{{storefront}}にログインしているか確認してください。',
    getProductsFailed:
      '{{storefront}}から価格を取得できませんでした。通信状況を確認して、もう一度お試しください。',
    purchaseProductFailed:
      '購入を完了できませんでした。通信状況とお支払い方法を確認して、もう一度お試しください。',
    restorePurchasesFailed:
      '購入を確認できませんでした。通信状況と、{{storefront}}にログインしているかを確認してください。',
  },
  banner: {
    ad: '広告',
    message: '<strong>Kotsulog Plus</strong>で予定を繰り返し',
    label: '広告：Kotsulog Plusで予定を繰り返し',
  },
  settings: {
    freeHint: '購入・復元',
    activeHint: '全機能・広告なし',
    pausedHint: '一時停止中',
    pendingHint: '購入を保留中',
    unconfirmed:
      '購入を確認できなかったため、Plusを一時停止しています。インターネットに接続して「Kotsulog Plus」を開くと元に戻ります。データは消えていません。',
    about: 'このアプリについて',
  },
  legal,
};
