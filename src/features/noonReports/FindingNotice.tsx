import type {ReactElement} from 'react';

import {describeFinding, FINDING_KINDS} from './findingTexts';
import type {Finding} from '../../../core/noonReport/findingSchemas';
import {useFuelNames} from '../../api/cachedQueries';
import type {ActionProps} from '../../components/Button';
import {Notice} from '../../components/Notice';

interface FindingNoticeProps {
  finding: Finding;
  action?: ActionProps | null;
}

export function FindingNotice({finding, action}: FindingNoticeProps): ReactElement {
  const {title, explanation} = describeFinding(finding, useFuelNames());
  return (
    <Notice
      tone="warning"
      icon={FINDING_KINDS[finding.kind].icon}
      title={`${title}.`}
      message={explanation}
      actions={action ? [action] : []}
    />
  );
}
