import type { Translation } from '../Translation';
import type { en } from '../en';

export const csvImport: Translation<typeof en.csvImport> = {
  title: 'CSVから取り込む',
  heading: 'これまでの記録を追加',
  introduction:
    'ほかのアプリや表計算シートの勉強時間を追加します。保存する前に内容を確認できます。',
  sources:
    'Forest、Toggl、Clockify、Pomofocus、aTimeLogger、Simple Time Tracker、Goodtime、KotsulogのCSVと、日付と時間の列がある表に対応しています。',
  chooseAnotherFile: '別のファイルを選ぶ',
  readFailed:
    'ファイルを開けませんでした。クラウド上にある場合は、ダウンロードしてから選んでください。',
  recordCount_other: '{{count}}件',
  errors: {
    tooLarge: '{{megabytes}}MBを超えるファイルは読み込めません。分割して取り込んでください。',
    tooManyRows:
      '{{rowCount, number}}行を超えるファイルは読み込めません。分割して取り込んでください。',
    workbook:
      'これはExcelのブックかZIPファイルです。シートをCSV形式で保存するか、展開してから選んでください。',
    backup: 'これはCSVではなく、Kotsulogのバックアップです。',
    wrongEncoding:
      'このファイルは{{encoding}}では読めません。保存したときの文字コードを選んでください。',
    missingHeader:
      '見出しの行が見つかりません。先頭の行に「日付」「科目」「勉強時間」などの列名を入れてください。',
    noRows: '取り込める行がありません。',
    unclosedQuote:
      '{{lineNumber}}行目の引用符（"）がセルの最後で閉じられていません。修正してから選び直してください。',
    noDateColumn: '日付の列を選んでください。',
    noDurationColumn: '勉強時間の列か、開始と終了の列を選んでください。',
    noYear: '日付に年がありません。「2025/03/04」のように年を入れてから、選び直してください。',
    tooManySubjects:
      '科目の列に{{subjectCount}}種類を超える名前があります。別の列を選ぶか、「なし」に変更してください。',
  },
  encoding: '文字コード',
  encodings: {
    Shift_JIS: '日本語版のExcel',
    'Windows-1252': '欧米版のExcel',
    'UTF-16': 'ExcelのUnicodeテキスト',
  },
  questions: {
    hint: 'このファイルには複数の読み方があります。選んだ読み方を列全体に使います。',
    dateOrder: '「{{example}}」はいつですか？',
    durationUnit: '「{{example}}」の単位は？',
  },
  mapping: {
    title: '列の割り当て',
    layout: '表の形',
    layouts: { rowPerSession: '1行に1件の記録', columnPerSubject: '科目ごとの列' },
    fields: {
      date: '日付',
      start: '開始',
      end: '終了',
      duration: '勉強時間',
      extraMinutes: '分の列',
      subject: '科目',
      note: 'メモ',
    },
    derivedDate: '開始日時から決めます',
    extraMinutesHint: '時間と分が別々の列に入っている表で使います。',
    unnamedColumn: '{{number}}列目',
    dateOrder: '日付の順番',
    dateOrders: { mdy: '月・日・年', dmy: '日・月・年', ymd: '年・月・日' },
    durationUnit: '時間の単位',
    durationUnits: { hours: '時間', minutes: '分', seconds: '秒' },
  },
  subjects: {
    title: '科目',
    hint: '勉強以外のものは外せます。',
    selectAll: 'すべて選ぶ',
    selectNone: 'すべて外す',
    new: '新規',
    other: 'その他',
    defaultSubject: '科目のない行',
    shortened: '{{count}}文字を超える名前は、途中を「…」で省略します。',
  },
  firstRecords: '先頭の記録',
  shortenedNotes_other: '{{length}}文字を超えるメモ{{count}}件は、末尾を「…」で省略します。',
  skipped: {
    title: '取り込まない行',
    reasons: {
      duplicate: 'すでに記録済み',
      tooShort: '1分未満',
      notStudy: '休憩・中断',
      tooLong: '24時間超',
      future: '未来の日付',
      unreadable: '読み取れない',
    },
    lines_other: '{{lineNumbers}}行目',
    moreLines: '{{lines}}、ほか{{count}}行',
  },
  submit_other: '{{count}}件の記録を取り込む',
  nothingToImport: '取り込む記録がありません',
  working: '取り込んでいます…',
  failed: '取り込めませんでした。データは元のままです。もう一度お試しください。',
  result: {
    title_other: '{{count}}件を取り込みました',
    message: '{{duration}}の記録がグラフに加わりました。',
    unsavedTitle: 'まだ保存できていません',
    unsavedMessage: '空き容量を増やして、アプリを開いたままにしてください。自動で保存し直します。',
    showGraphs: 'グラフを見る',
  },
  undo: {
    listTitle: '取り込みの履歴',
    label: '取り込みを元に戻す',
    dialogTitle: '取り込みを元に戻しますか？',
    dialogMessage_other:
      '{{count}}件（{{duration}}）の記録を、取り込み後に編集したものも含めて削除します。追加された科目は、ほかで使っていれば残ります。',
    confirmLabel: '記録を削除する',
    done: '取り込みを元に戻しました',
    failed: '元に戻せませんでした。もう一度お試しください。',
  },
};
