import { useTranslation } from 'react-i18next';
import { Chips } from '../../../components/Choice';
import {
  ANSWERS,
  type Answers,
  type Question,
} from '../../../core/import/reading';

interface AnswerChipsProps {
  question: Question;
  given?: Answers;
  onAnswer: (answers: Answers) => void;
}

export function AnswerChips({ question, given, onAnswer }: AnswerChipsProps) {
  const { t } = useTranslation();
  return (
    <Chips
      label={t(`reading.answered.${question}`)}
      options={ANSWERS[question].map(value => ({
        value,
        label: t(`reading.answer.${value}`),
      }))}
      value={given?.[question]}
      onChange={answer => onAnswer({ [question]: answer })}
    />
  );
}
