import { normalizeText } from '../input/textInput';
import { DURATION_UNITS, type DurationUnit } from './durationText';

/**
 * The names of each field's column, best first, in the form that `parseHeader` returns. A column
 * with a name in two lists supplies the earlier field, unless that has a better column.
 */
export const HEADER_NAMES = {
  date: 'date 日付 日付け 年月日 学習日 勉強日 studydate startdate 開始日',
  duration:
    'duration 勉強時間 学習時間 記録時間 経過時間 作業時間 所要時間 studytime timespent timestudied ' +
    'minutes hours seconds study studied spent elapsed length 時間 time',
  start:
    'start starttime timestarted started startedat from begin 開始日時 開始時刻 開始時間 開始 ' +
    'timestamp datetime 日時 タイムスタンプ 時刻 time',
  end: 'end endtime stoptime timeended ended endedat stop to finish 終了日時 終了時刻 終了時間 終了 enddate',
  subject:
    'subject 科目 教科 科目名 教科名 course class module project プロジェクト activityname activitytype ' +
    'アクティビティの種類 activity label tag タグ category カテゴリ カテゴリー 分野 topic',
  note:
    'note notes メモ memo comment comments コメント description 学習内容 勉強内容 内容 備考 ' +
    'details remarks task topic',
};

export type NamedField = keyof typeof HEADER_NAMES;

/** By header name, the values that mark a row as a break or a failed session. */
export const NON_STUDY_VALUES = new Map([
  ['issuccess', ['false', 'no', '0']],
  ['isbreak', ['true', 'yes', '1']],
]);

/** By header name, the values that stand for no subject. */
export const NO_SUBJECT_VALUES = new Map([['tag', ['unset', '未設定']]]);

/** The label of a row or a column that is calculated from the others. */
const TOTAL_LABEL = /\b((sub)?totals?|sum|average|avg|cumulative)\b|^計$|[合小総累]計|平均/;

/** The names of a row's total time, which is its duration unless the sheet has a column per subject. */
const TOTAL_TIME_NAMES =
  'total totaltime totalstudy totalstudytime totalduration dailytotal sum 計 合計 合計時間 合計勉強時間 合計学習時間';

/** Numeric columns that are not subjects. */
const COUNTER_NAMES =
  'week weekno weeknumber day month year no id goal target streak pages score rating mood ' +
  '週 日 月 年 番号 目標 目標時間 ページ ページ数 点数';

const UNIT_PATTERNS: Record<DurationUnit, RegExp> = {
  hours: /[([](h|時間)[)\]]|[([]?\b(in )?(hrs?|hours?)\b[)\]]?/i,
  minutes: /[([](m|分)[)\]]|^分数?$|[([]?\b(in )?(mins?|minutes?)\b[)\]]?/i,
  seconds: /[([](s|秒)[)\]]|^秒数?$|[([]?\b(in )?(secs?|seconds)\b[)\]]?/i,
};

const KNOWN_NAMES = new Set(Object.values(HEADER_NAMES).flatMap(names => names.split(' ')));

export interface Header {
  /** As written, without surrounding spaces. */
  text: string;
  /** `text` without the unit. */
  label: string;
  /** `label` in lower case without spaces, punctuation and brackets; the unit if nothing remains. */
  name: string;
  unit: DurationUnit | null;
}

export function parseHeader(cell: string): Header {
  const text = cell.trim();
  const words = text.normalize('NFKC').replace(/_|([a-z])(?=[A-Z])/g, '$1 ');
  const unit = DURATION_UNITS.find(candidate => UNIT_PATTERNS[candidate].test(words)) ?? null;
  const label = unit ? words.replace(UNIT_PATTERNS[unit], '').trim() : text;
  const name = normalizeText(label).replace(/\([^(]*\)|[\s_.:#*-]/g, '');
  return { text, label, name: name || (unit ?? ''), unit };
}

export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.map(cell => parseHeader(cell).name).filter(name => KNOWN_NAMES.has(name)))
    .size;
}

export function isTotalLabel(cell: string): boolean {
  return TOTAL_LABEL.test(normalizeText(cell).replace(/_/g, ' '));
}

export function isTotalTimeHeader({ name }: Header): boolean {
  return TOTAL_TIME_NAMES.split(' ').includes(name);
}

/** True if a sheet with a column per subject can have a subject under `header`. */
export function isSubjectHeader({ label, name }: Header): boolean {
  return (
    name !== '' &&
    // A name of the subject column, such as `Project`, can also be the name of a subject.
    (!KNOWN_NAMES.has(name) || HEADER_NAMES.subject.split(' ').includes(name)) &&
    !COUNTER_NAMES.split(' ').includes(name) &&
    !isTotalLabel(label)
  );
}
