import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import type { YieldQuestion } from '@sonnensoll/core/yieldFiles';

import { AppText } from '@/components/styled/AppText';
import { LIVE_REGION_PROPS } from '@/components/styled/liveRegion';
import { Card, Column } from '@/components/styled/primitives';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/utils/getFormatter';

import { describeRange } from './importTexts';
import type { QuestionAnswersProps } from './QuestionAnswers';
import { QuestionAnswers } from './QuestionAnswers';

export interface QuestionCardProps extends QuestionAnswersProps {
  showsFileName?: boolean;
}

const formatParameters = (
  question: YieldQuestion,
  formatter: Formatter,
): object => {
  const { formatDate, formatKwh, formatQuantity } = formatter;
  switch (question.code) {
    case 'onlyFeedIn':
      return { columns: question.labels.join(', ') };
    case 'implausiblyHigh':
      return {
        count: question.count,
        date: formatDate(question.date),
        energy: formatKwh(question.kwh),
        maxEnergy: formatKwh(question.maxKwh),
      };
    case 'implausiblyLow':
      return { energy: formatQuantity(question.kwhPerDay, 'kWh', 4) };
    case 'lowFirstPeriod':
    case 'lowLastPeriod':
    case 'openLastPeriod':
      return {
        period: describeRange(question, formatter),
        energy: formatKwh(question.kwh),
      };
    default:
      return question;
  }
};

export const QuestionCard: FC<QuestionCardProps> = ({
  showsFileName,
  ...answerProps
}) => {
  const { t } = useTranslation();
  const { draft, question } = answerProps;
  const parameters = formatParameters(question, useFormatter());
  return (
    <Card $color="primaryContainer">
      <Column $gap={0.5} {...LIVE_REGION_PROPS}>
        {showsFileName && (
          <AppText variant="labelLarge" color="onPrimaryContainer">
            {draft.fileName}
          </AppText>
        )}
        <AppText role="heading" variant="titleLarge" color="onPrimaryContainer">
          {t(`imports.questions.${question.code}.title`)}
        </AppText>
        <AppText color="onPrimaryContainer">
          {t(`imports.questions.${question.code}.message`, {
            replace: parameters,
          })}
        </AppText>
      </Column>
      <QuestionAnswers key={`${draft.id}/${question.code}`} {...answerProps} />
    </Card>
  );
};
