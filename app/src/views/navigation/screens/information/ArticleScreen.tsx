import type { FC } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/styled/AppText';
import { TitledCard } from '@/components/styled/TitledCard';
import type { ScreenProps } from '@/types/navigation';

export const ArticleScreen: FC<ScreenProps<'Article'>> = ({
  route: {
    params: { name },
  },
}) => {
  const { t } = useTranslation();
  const cards = t(`articles.${name}.sections`, { returnObjects: true }).map(
    ({ heading, body }) => (
      <TitledCard key={heading} title={heading}>
        <AppText variant="bodyLarge" color="onSurfaceVariant">
          {body}
        </AppText>
      </TitledCard>
    ),
  );
  const splitIndex = Math.ceil(cards.length / 2);
  return (
    <Screen title={t(`articles.${name}.title`)}>
      <Columns
        start={cards.slice(0, splitIndex)}
        end={cards.slice(splitIndex)}
      />
    </Screen>
  );
};
