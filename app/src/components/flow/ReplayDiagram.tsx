import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlowHour } from '@sonnensoll/core/flow';

import { FlowDiagram } from './FlowDiagram';

export interface ReplayDiagramProps {
  hour: FlowHour;
  hasBattery: boolean;
}

export const ReplayDiagram = memo<ReplayDiagramProps>(
  ({ hour, hasBattery }) => {
    const { t } = useTranslation();
    const captionParts: string[] = [t(`flow.sky.${hour.sky.condition}`)];
    if (hour.actualW === null) {
      captionParts.push(t('flow.replay.noReadings'));
    } else if (hour.isEstimated) {
      captionParts.push(t('flow.replay.estimated'));
    }
    return (
      <FlowDiagram
        frame={hour}
        hasBattery={hasBattery}
        caption={
          hour.hasEnded ? captionParts.join(' · ') : t('flow.replay.notEnded')
        }
      />
    );
  },
);
