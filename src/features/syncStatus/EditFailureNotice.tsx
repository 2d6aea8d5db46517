import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';

import {describeFailure} from '../../api/failureMessages';
import {Notice} from '../../components/Notice';
import type {RecordItem} from '../../sync/queueItems';
import {RECORD_FIELD_LABELS} from '../../utils/labels';

interface EditFailureNoticeProps {
  item: RecordItem | null | undefined;
  conflictingChanges: object | null | undefined;
}

/** For the top of a form: why the record that is being edited was not sent. */
export function EditFailureNotice(props: EditFailureNoticeProps): ReactElement | null {
  const {item, conflictingChanges} = props;
  if (!item?.failure) {
    return null;
  }
  const {title, message} = describeFailure(item.failure);
  const fieldLabels = Object.keys(conflictingChanges ?? {}).map(
    field => RECORD_FIELD_LABELS[field],
  );
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={`${title}.`}
      message={
        fieldLabels.length > 0
          ? `They changed: ${fieldLabels.join(', ')}. This form shows their version with your changes on top. Saving replaces theirs.`
          : message
      }
    />
  );
}
