import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {listCompletenessWarnings} from './completeness';
import {useFuelNames} from '../../../api/cachedQueries';
import type {Compliance} from '../../../api/generated';
import {Notice} from '../../../components/Notice';

interface NoFindingsNoticeProps {
  compliance: Compliance;
  onPress?: () => void;
}

/** For a year with no findings. It is green only if the year is also complete. */
export function NoFindingsNotice({compliance, onPress}: NoFindingsNoticeProps): ReactElement {
  const warnings = listCompletenessWarnings(compliance, useFuelNames());
  return warnings.length > 0 ? (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={warnings.join(' ')}
      message="The filed reports have no findings."
      onPress={onPress}
    />
  ) : (
    <Notice
      tone="success"
      icon={CircleCheck}
      title="No findings."
      message="No day is missing, and every report passes its checks."
      onPress={onPress}
    />
  );
}
