import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { isSiteAssumed } from '@sonnensoll/core/flow';

import { NoticeCard } from '@/components/styled/NoticeCard';
import type { FlowScope } from '@/selectors/flowScope';
import { joinSystemNames } from '@/utils/joinSystemNames';

export interface ScopeNotesProps {
  scope: FlowScope;
}

/** Says which systems the figures cover, and what was assumed about them. */
export const ScopeNotes = memo<ScopeNotesProps>(
  ({ scope: { sites, members, unmeasuredSystems, omittedSystems } }) => {
    const { t } = useTranslation();
    const notes: string[] = sites
      .filter(site => site.length > 1)
      .map(site =>
        t(
          isSiteAssumed(site)
            ? 'flow.scope.assumedSite'
            : 'flow.scope.sharedMeter',
          {
            names: joinSystemNames(site.map(member => member.system)),
          },
        ),
      );
    if (members.some(member => !member.isSelected)) {
      notes.push(t('flow.scope.wholeSite'));
    }
    if (sites.length > 1) {
      notes.push(t('flow.scope.separateSites'));
    }
    if (unmeasuredSystems.length > 0) {
      notes.push(
        t('flow.scope.unmeasured', {
          names: joinSystemNames(unmeasuredSystems),
        }),
      );
    }
    if (omittedSystems.length > 0) {
      notes.push(
        t('flow.scope.omitted', { names: joinSystemNames(omittedSystems) }),
      );
    }
    return (
      notes.length > 0 && (
        <NoticeCard tone="info" icon="info" message={notes.join(' ')} />
      )
    );
  },
);
