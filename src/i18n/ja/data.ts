import type { Translation } from '../Translation';
import type { en } from '../en';
import { preventLineBreaks } from './lineBreaks';

export const data: Translation<typeof en.data> = {
  title: 'データ',
  footnote:
    '端末のバックアップがオンなら、勉強データも一緒に保存されます（表紙写真は含まれないことがあります）。すべてを残したいときや、iPhoneとAndroidの間で移すときは、上の「バックアップ」を使ってください。',
  entities: {
    records: '記録',
    subjects: '科目',
    books: '参考書',
    plans: '予定',
    tests: 'テスト',
    goals: '目標',
  },
  counts: {
    records_other: `記録${preventLineBreaks('{{count}}件')}`,
    subjects_other: `科目${preventLineBreaks('{{count}}件')}`,
    books_other: `参考書${preventLineBreaks('{{count}}冊')}`,
    plans_other: `予定${preventLineBreaks('{{count}}件')}`,
    tests_other: `テスト${preventLineBreaks('{{count}}件')}`,
    goals_other: `目標${preventLineBreaks('{{count}}件')}`,
  },
  backup: {
    title: 'バックアップ',
    noBackup: 'まだ作成していません',
    lastBackup: '前回：{{date}}',
    working: '作成しています…',
    done: 'バックアップを作成しました',
    failed: 'バックアップを作成できませんでした。空き容量を確認して、もう一度お試しください。',
    tooLargeTitle: 'バックアップが大きすぎます',
    tooLargeMessage:
      '{{megabytes}}MBを超えるバックアップは復元できないため、作成しませんでした。参考書の表紙写真をいくつか削除して、もう一度お試しください。',
  },
  restore: {
    title: 'バックアップから復元',
    heading: 'これまでの記録を引き継ぐ',
    introduction:
      '名前が「kotsulog-backup」で始まるファイルを選びます。復元する前に内容を確認できます。',
    chooseAnotherFile: '別のファイルを選ぶ',
    readFailed:
      'ファイルを開けませんでした。クラウド上にある場合は、ダウンロードしてから選んでください。',
    errors: {
      corrupted:
        'このファイルは壊れているか、バックアップではありません。別のファイルを選んでください。データは変更されていません。',
      csv: 'これはバックアップではなく、CSVファイルのようです。CSVの記録は、取り込みで追加できます。データは変更されていません。',
      unknownFormat:
        'これはKotsulogのファイルではありません。別のファイルを選んでください。データは変更されていません。',
      newerVersion:
        'このバックアップには新しいバージョンのKotsulogが必要です。アプリをアップデートしてください。データは変更されていません。',
      tooLarge:
        '{{megabytes}}MBを超えるファイルは読み込めません。別のファイルを選んでください。データは変更されていません。',
    },
    backupDate: 'バックアップの作成日',
    currentColumn: 'この端末',
    backupColumn: 'バックアップ',
    countRow: '{{label}}：この端末に{{currentCount}}件、バックアップに{{backupCount}}件',
    replaceWarning:
      '復元すると、この端末の勉強データ・表紙写真・設定はすべてバックアップの内容に置き換わります。今のデータとは統合されません。',
    timerWarning: '計測中のタイマーは破棄され、その時間は記録されません。',
    overwriteWarning:
      '{{date}}のバックアップには、{{counts}}が入っています。\n\n開けなかったデータは上書きされ、元には戻せません。',
    submit: 'このバックアップを復元',
    working: '復元しています…',
    dialog: {
      title: 'データを置き換えますか？',
      message:
        'バックアップに入っていないデータは消えます。設定の「復元を取り消す」で元に戻せます。',
      confirmLabel: '置き換える',
    },
    outcomes: {
      done: 'バックアップから復元しました',
      failed:
        '復元できませんでした。データは元のままです。空き容量を確認して、もう一度お試しください。',
    },
  },
  undo: {
    title: '復元を取り消す',
    description: '{{date}} {{time}}の状態へ',
    dialog: {
      title: '復元を取り消しますか？',
      message:
        '{{date}} {{time}}の\nデータに戻します。\n\n戻るもの：{{addedItems}}\n\n完全に消えるもの：{{removedItems}}',
      confirmLabel: '復元前に戻す',
    },
    earlierSettings: preventLineBreaks('以前の設定'),
    timer: '計測中のタイマー',
    laterChanges: preventLineBreaks('復元後のすべての変更'),
    outcomes: {
      done: '復元を取り消しました',
      failed:
        '復元を取り消せませんでした。データは元のままです。空き容量を確認して、もう一度お試しください。',
    },
  },
  export: {
    title: 'CSVで書き出す',
    heading: '表計算アプリで開く',
    introduction: '書き出すデータを選びます。\nExcel、Numbers、Googleスプレッドシートで開けます。',
    footnote: 'CSVから取り込めるのは勉強の記録だけです。機種変更には「バックアップ」を使います。',
    kinds: { records: '勉強の記録', tests: 'テストの成績', books: '参考書の進捗' },
    empty: 'まだデータがありません',
    working: '書き出しています…',
    failed: '書き出せませんでした。空き容量を確認して、もう一度お試しください。',
    sources: { manual: '手入力', timer: 'タイマー', import: '取り込み' },
  },
  deletion: {
    title: 'すべてのデータを削除',
    heading: '削除されるデータ',
    details:
      '表紙写真、設定、リマインダー、計測中のタイマー、復元の取り消し用のデータも消えます。言語と外観の設定、Plusの購入、アプリの外に保存したファイルは、そのまま残ります。',
    warning: '元には戻せません',
    fieldLabel: '確認のため「削除」と入力',
    wordMismatch: '「削除」と入力してください。',
    submit: 'すべて削除する',
    working: '削除しています…',
    outcomes: {
      done: 'すべてのデータを削除しました',
      failed: '削除できませんでした。データは残っています。もう一度お試しください。',
    },
  },
};
