import { formatCount } from '../core/format';
import {
  MAX_FILE_MB,
  MAX_ROWS,
  MAX_UNPACKED_MB,
  type FileProblem,
  type ReadError,
  type SkipReason,
} from '../core/import/reading';
import { i18n } from '.';

export const tableName = ({
  fileName,
  sheet,
}: {
  fileName: string;
  sheet?: string;
}): string =>
  sheet ? i18n.t('reading.inSheet', { file: fileName, sheet }) : fileName;

export const fileProblemText = (problem: FileProblem): string =>
  problem.reason === 'question'
    ? i18n.t(`reading.question.${problem.question}`)
    : i18n.t(`reading.problem.${problem.reason}`, {
        line: 0,
        source: '',
        report: '',
        instead: '',
        ...problem,
        fileMb: MAX_FILE_MB,
        unpackedMb: MAX_UNPACKED_MB,
        rows: formatCount(MAX_ROWS),
      });

export function readErrorText(error: ReadError): string {
  const field = 'column' in error ? error.column : '';
  switch (error.code) {
    case 'required':
    case 'notANumber':
    case 'ambiguousComma':
    case 'negative':
    case 'tooManyDigits':
    case 'zero':
    case 'notADate':
      return i18n.t(`common.fieldError.${error.code}`, { field });
    default:
      return i18n.t(`reading.error.${error.code}`, {
        field,
        word: 'word' in error ? error.word : '',
        report: 'report' in error ? error.report : '',
      });
  }
}

export const skipReasonText = (reason: SkipReason): string =>
  i18n.t(`reading.skip.${reason}`);
